package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/dev/publishers"
	"swoop/internal/app"
)

func newDevEndpoints(handler http.HandlerFunc) *devEndpoints {
	return &devEndpoints{
		server:         &app.App{Handler: handler, MetricsHandler: handler},
		standIns:       standIns{publishers: &publishers.Publishers{}},
		sampleDataDone: make(chan struct{}),
	}
}

func TestAPIRequestWaitsForSampleData(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		servedPaths := make(chan string, 1)
		endpoints := newDevEndpoints(func(_ http.ResponseWriter, request *http.Request) { servedPaths <- request.URL.Path })
		go endpoints.buildHandler().ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/v1/feed", nil))
		synctest.Wait()
		require.Empty(t, servedPaths)

		close(endpoints.sampleDataDone)

		assert.Equal(t, "/v1/feed", <-servedPaths)
	})
}

func TestDevEndpointsAnswerOnlyLoopbackClients(t *testing.T) {
	handler := newDevEndpoints(func(http.ResponseWriter, *http.Request) {}).buildHandler()
	for remoteAddress, expectedStatus := range map[string]int{"127.0.0.1:1234": http.StatusOK, "192.0.2.1:1234": http.StatusForbidden} {
		request, response := httptest.NewRequest(http.MethodGet, "/dev/metrics", nil), httptest.NewRecorder()
		request.RemoteAddr = remoteAddress

		handler.ServeHTTP(response, request)

		assert.Equal(t, expectedStatus, response.Code, remoteAddress)
	}
}
