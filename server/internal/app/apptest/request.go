package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"swoop/api"
)

// Request describes one API call.
type Request struct {
	// Method is GET when empty.
	Method string
	Path   string
	Token  string
	Header http.Header
	// Body is sent as it is when it is a []byte, and otherwise as JSON.
	Body any
}

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// SendRequest performs request against the server.
func (s *Server) SendRequest(t testing.TB, request Request) Response {
	t.Helper()
	body, isEncoded := request.Body.([]byte)
	if !isEncoded && request.Body != nil {
		var err error
		body, err = json.Marshal(request.Body)
		require.NoError(t, err)
	}
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, s.URL+request.Path, bytes.NewReader(body))
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", "application/json")
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)

	httpResponse, err := http.DefaultClient.Do(httpRequest)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
}

// DecodeBody requires a 2xx response and returns its JSON body.
func DecodeBody[Body any](t testing.TB, response Response) Body {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeError requires expectedStatus and returns the error body.
func DecodeError(t testing.TB, response Response, expectedStatus int) api.Error {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	var body api.Error
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
