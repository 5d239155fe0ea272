package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
	"github.com/klauspost/compress/gzip"
	"golang.org/x/sync/singleflight"
)

const (
	// cachedTag marks the operations in the OpenAPI file whose response is the same for every user.
	cachedTag       = "news"
	maxCacheEntries = 128
	// gzipLevel compresses a feed page in under half the time of the default level.
	gzipLevel = 2
	// cacheTTL bounds the age of what changes without a call to Invalidate, such as comment counts.
	cacheTTL = 5 * time.Second
	// A CDN can reuse a response for 10 seconds; a phone revalidates with the ETag each time.
	publicCacheControl = "public, max-age=0, s-maxage=10"
	jsonContentType    = "application/json"
)

type cachedResponse struct {
	status    int
	gzipBody  []byte
	etag      string
	expiresAt time.Time
}

// ResponseCache keeps the compressed responses of the operations tagged cachedTag.
type ResponseCache struct {
	now       func() time.Time
	responses *lru.Cache[string, cachedResponse]
	// renders makes concurrent misses of one key share one run of the handler.
	renders singleflight.Group
	// generation is part of each key, so a render that began before Invalidate is not served after it.
	generation atomic.Uint64
}

// NewResponseCache returns an empty cache.
func NewResponseCache(now func() time.Time) (*ResponseCache, error) {
	responses, err := lru.New[string, cachedResponse](maxCacheEntries)
	return &ResponseCache{now: now, responses: responses}, err
}

// Invalidate discards every response.
func (r *ResponseCache) Invalidate() {
	r.generation.Add(1)
	r.responses.Purge()
}

func (r *ResponseCache) serveResponses(routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !slices.Contains(routes[getRouteKey(c)].Operation.Tags, cachedTag) {
			return
		}
		response, err := r.getResponse(c)
		if err == nil {
			err = writeCachedResponse(c, response)
		}
		if err != nil {
			writeError(c, err)
		}
		c.Abort()
	}
}

func (r *ResponseCache) getResponse(c *gin.Context) (cachedResponse, error) {
	key := strconv.FormatUint(r.generation.Load(), 10) + c.Request.URL.RequestURI()
	if response, ok := r.responses.Get(key); ok && r.now().Before(response.expiresAt) {
		return response, nil
	}
	result, err, _ := r.renders.Do(key, func() (any, error) {
		response, err := renderResponse(c)
		if err == nil && response.status == http.StatusOK {
			response.expiresAt = r.now().Add(cacheTTL)
			r.responses.Add(key, response)
		}
		return response, err
	})
	return result.(cachedResponse), err
}

// redirectedWriter writes a handler's body to destination instead of sending it.
type redirectedWriter struct {
	gin.ResponseWriter
	destination io.Writer
}

func (w *redirectedWriter) Write(data []byte) (int, error) {
	return w.destination.Write(data)
}

func renderResponse(c *gin.Context) (cachedResponse, error) {
	// Other requests wait for this result, so it must outlive this request's client.
	c.Request = c.Request.WithContext(context.WithoutCancel(c.Request.Context()))
	var buffer bytes.Buffer
	// gzkp pools its compressors, each of which holds about 1 MB.
	compressor := gzkp.NewWriter(&buffer, gzipLevel)
	writer := &redirectedWriter{ResponseWriter: c.Writer, destination: compressor}
	c.Writer = writer
	c.Next()
	c.Writer = writer.ResponseWriter
	err := compressor.Close()

	// The clone keeps the buffer's spare capacity out of the cache.
	gzipBody := bytes.Clone(buffer.Bytes())
	digest := sha256.Sum256(gzipBody)
	return cachedResponse{status: writer.Status(), gzipBody: gzipBody, etag: fmt.Sprintf(`W/"%x"`, digest[:12])}, err
}

func writeCachedResponse(c *gin.Context, response cachedResponse) error {
	if response.status == http.StatusOK {
		c.Header("Cache-Control", publicCacheControl)
		c.Header("Etag", response.etag)
		if strings.Contains(c.GetHeader("If-None-Match"), response.etag) {
			c.Writer.Header().Del("Content-Type")
			c.Status(http.StatusNotModified)
			return nil
		}
	}
	if strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		c.Header("Content-Encoding", "gzip")
		c.Data(response.status, jsonContentType, response.gzipBody)
		return nil
	}
	body, err := gzip.NewReader(bytes.NewReader(response.gzipBody))
	if err != nil {
		return err
	}
	c.DataFromReader(response.status, -1, jsonContentType, body, nil)
	return nil
}
