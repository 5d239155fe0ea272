// Package feedfetch downloads source feeds with conditional requests and limits on time, size and concurrency.
package feedfetch

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"
	"unicode/utf8"

	"golang.org/x/sync/semaphore"
)

const (
	requestTimeout     = 15 * time.Second
	maxBodyBytes       = 10 << 20
	maxRequestsPerHost = 2
	maxValidatorBytes  = 512
	userAgent          = "Swoop/1.0 (football transfer news aggregator; RSS reader)"
	acceptedTypes      = "application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.5"
)

// Validators are the response headers that make the next request conditional.
type Validators struct {
	ETag         string
	LastModified string
}

// Response is a successful fetch. When IsNotModified is true, the other fields are empty.
type Response struct {
	IsNotModified bool
	Body          []byte
	// URL is the address after redirects.
	URL        *url.URL
	Validators Validators
}

// Fetcher is safe for concurrent use.
type Fetcher struct {
	client *http.Client
	now    func() time.Time

	mutex           sync.Mutex
	semaphoreByHost map[string]*semaphore.Weighted
}

// NewFetcher returns a Fetcher that sends its requests through client.
func NewFetcher(client *http.Client, now func() time.Time) *Fetcher {
	return &Fetcher{client: client, now: now, semaphoreByHost: map[string]*semaphore.Weighted{}}
}

// Fetch requests feedURL. A status other than 2xx or 304 is a *StatusError.
func (fetcher *Fetcher) Fetch(ctx context.Context, feedURL string, validators Validators) (Response, error) {
	request, err := newRequest(feedURL, validators)
	if err != nil {
		return Response{}, err
	}
	hostSemaphore := fetcher.getHostSemaphore(strings.ToLower(request.URL.Host))
	if err := hostSemaphore.Acquire(ctx, 1); err != nil {
		return Response{}, err
	}
	defer hostSemaphore.Release(1)

	// The timeout starts after Acquire, so that a slow source feed cannot fail another on its host.
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	response, err := fetcher.sendRequest(request.WithContext(ctx))
	if errors.Is(err, context.DeadlineExceeded) {
		return Response{}, fmt.Errorf("no complete response within %s: %w", requestTimeout, err)
	}
	return response, err
}

func newRequest(feedURL string, validators Validators) (*http.Request, error) {
	request, err := http.NewRequest(http.MethodGet, feedURL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", acceptedTypes)
	if validators.ETag != "" {
		request.Header.Set("If-None-Match", validators.ETag)
	}
	if validators.LastModified != "" {
		request.Header.Set("If-Modified-Since", validators.LastModified)
	}
	return request, nil
}

func (fetcher *Fetcher) getHostSemaphore(host string) *semaphore.Weighted {
	fetcher.mutex.Lock()
	defer fetcher.mutex.Unlock()
	if fetcher.semaphoreByHost[host] == nil {
		fetcher.semaphoreByHost[host] = semaphore.NewWeighted(maxRequestsPerHost)
	}
	return fetcher.semaphoreByHost[host]
}

func (fetcher *Fetcher) sendRequest(request *http.Request) (Response, error) {
	response, err := fetcher.client.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotModified {
		return Response{IsNotModified: true}, nil
	}
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return Response{}, &StatusError{
			StatusCode: response.StatusCode,
			RetryAfter: parseRetryAfter(response.Header.Get("Retry-After"), fetcher.now()),
		}
	}
	// The transport has already decompressed Body, so the limit applies to the decompressed size.
	body, err := ReadBody(response.Body)
	if err != nil {
		return Response{}, err
	}
	return Response{
		Body: body,
		URL:  response.Request.URL,
		Validators: Validators{
			ETag:         readValidator(response.Header, "ETag"),
			LastModified: readValidator(response.Header, "Last-Modified"),
		},
	}, nil
}

// ReadBody reads a source feed document, and fails as soon as it exceeds the size limit.
func ReadBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxBodyBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("body exceeds %d bytes", maxBodyBytes)
	}
	return body, nil
}

// readValidator returns "" for a value that is oversized or that a PostgreSQL text column would reject.
func readValidator(header http.Header, name string) string {
	value := header.Get(name)
	if len(value) > maxValidatorBytes || !utf8.ValidString(value) {
		return ""
	}
	return value
}
