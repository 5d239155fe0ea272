package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"swoop/internal/app"
	"swoop/internal/app/apptest"
)

// observedListener calls onClose when the server stops accepting connections.
type observedListener struct {
	net.Listener
	onClose func()
}

func (l observedListener) Close() error {
	l.onClose()
	return l.Listener.Close()
}

func TestServeFinishesRequestInProgressOnShutdown(t *testing.T) {
	server := apptest.NewServer(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	listenerClosed := make(chan struct{})
	endpoint := app.Endpoint{
		Listener: observedListener{listener, func() { close(listenerClosed) }},
		Handler: http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
			startShutdown()
			<-listenerClosed
		}),
	}
	var serving errgroup.Group
	serving.Go(func() error { return server.Serve(ctx, endpoint) })

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, serving.Wait())
}
