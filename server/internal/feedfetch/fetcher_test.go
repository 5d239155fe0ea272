package feedfetch

import (
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newTestServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func fetchFromHandler(t *testing.T, handler http.HandlerFunc) (Response, error) {
	t.Helper()
	server := newTestServer(t, handler)
	return NewFetcher(server.Client(), time.Now).Fetch(t.Context(), server.URL, Validators{})
}

// stalledTransport answers without a connection, with a body that blocks until the request is cancelled.
type stalledTransport struct {
	requestCount atomic.Int32
}

func (transport *stalledTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	transport.requestCount.Add(1)
	reader, writer := io.Pipe()
	context.AfterFunc(request.Context(), func() { writer.CloseWithError(request.Context().Err()) })
	return &http.Response{StatusCode: http.StatusOK, Body: reader, Request: request}, nil
}

func TestFetchIdentifiesItself(t *testing.T) {
	response, err := fetchFromHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, request.UserAgent())
	})

	require.NoError(t, err)
	assert.Contains(t, string(response.Body), "Swoop/")
}

func TestFetchReturnsURLAfterRedirect(t *testing.T) {
	response, err := fetchFromHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/" {
			http.Redirect(writer, request, "/moved/rss.xml", http.StatusMovedPermanently)
		}
	})

	require.NoError(t, err)
	assert.Equal(t, "/moved/rss.xml", response.URL.Path)
}

func TestFetchFailsOnRedirectLoop(t *testing.T) {
	_, err := fetchFromHandler(t, http.RedirectHandler("/", http.StatusFound).ServeHTTP)

	assert.ErrorContains(t, err, "stopped after 10 redirects")
}

func TestFetchLimitsDecompressedSize(t *testing.T) {
	_, err := fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		defer compressor.Close()
		_, _ = compressor.Write(make([]byte, maxBodyBytes+1))
	})

	assert.EqualError(t, err, "body exceeds 10485760 bytes")
}

func TestFetchDropsValidatorThatIsNotUTF8(t *testing.T) {
	response, err := fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("ETag", "\"\xe9\"")
	})

	require.NoError(t, err)
	assert.Empty(t, response.Validators.ETag)
}

func TestFetchTimesOutOnSlowBody(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fetcher := NewFetcher(&http.Client{Transport: &stalledTransport{}}, time.Now)

		_, err := fetcher.Fetch(t.Context(), "https://slow.example/rss.xml", Validators{})

		assert.ErrorContains(t, err, "no complete response within 15s")
	})
}

func TestFetchLimitsConcurrentRequestsPerHost(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		transport := &stalledTransport{}
		fetcher := NewFetcher(&http.Client{Transport: transport}, time.Now)

		for _, host := range []string{"first.example", "first.example", "first.example", "FIRST.example", "second.example"} {
			go func() { _, _ = fetcher.Fetch(t.Context(), "https://"+host, Validators{}) }()
		}
		synctest.Wait()

		assert.EqualValues(t, 3, transport.requestCount.Load())
	})
}
