// Package realtimetest provides a WebSocket client for tests.
package realtimetest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"swoop/api"
)

const readTimeout = 30 * time.Second

// Client fails its test on any unexpected error.
type Client struct {
	t          testing.TB
	connection *websocket.Conn
}

// Connect opens /v1/realtime of the server at the http URL baseURL and joins rooms.
func Connect(t testing.TB, baseURL string, rooms ...string) *Client {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(baseURL, "http")+"/v1/realtime", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	client := &Client{t: t, connection: connection}
	t.Cleanup(client.Close)
	for _, room := range rooms {
		client.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeRoomJoin, Room: &room})
		require.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeRoomJoined, Room: &room}, client.ReadEvent())
	}
	return client
}

// Close closes the connection without a close frame.
func (c *Client) Close() {
	c.connection.Close()
}

// SendCommand sends command as JSON.
func (c *Client) SendCommand(command api.RealtimeCommand) {
	c.t.Helper()
	require.NoError(c.t, c.connection.WriteJSON(command))
}

// SendText sends message unchanged.
func (c *Client) SendText(message string) error {
	return c.connection.WriteMessage(websocket.TextMessage, []byte(message))
}

// ReadEvent waits for the next event.
func (c *Client) ReadEvent() api.RealtimeEvent {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(readTimeout)))
	var event api.RealtimeEvent
	require.NoError(c.t, c.connection.ReadJSON(&event))
	return event
}

// ReadCloseCode discards events until the server closes the socket, and returns the close code.
func (c *Client) ReadCloseCode() int {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(readTimeout)))
	for {
		if _, _, err := c.connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(c.t, err, &closeError)
			return closeError.Code
		}
	}
}
