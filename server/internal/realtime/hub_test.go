package realtime

import (
	"fmt"
	"log/slog"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swoop/api"
	"swoop/internal/realtime/realtimetest"
)

const (
	testRoom  = "cluster:1"
	otherRoom = "cluster:2"
)

var pingCommand = api.RealtimeCommand{Type: api.RealtimeCommandTypePing}

func startHub(t *testing.T) (hub *Hub, baseURL string) {
	hub = NewHub(slog.New(slog.DiscardHandler))
	server := httptest.NewServer(hub)
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return hub, server.URL
}

func buildEvent(commentCount int) api.RealtimeEvent {
	return api.RealtimeEvent{Type: api.RealtimeEventTypeCommentNew, CommentCount: &commentCount}
}

func TestBroadcastReachesEverySocketInRoom(t *testing.T) {
	hub, baseURL := startHub(t)
	first, second := realtimetest.Connect(t, baseURL, testRoom), realtimetest.Connect(t, baseURL, testRoom)

	hub.Broadcast(testRoom, buildEvent(7))

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeCommentNew, Room: new(testRoom), CommentCount: new(7)}
	assert.Equal(t, expected, first.ReadEvent())
	assert.Equal(t, expected, second.ReadEvent())
}

func TestBroadcastSkipsOtherRooms(t *testing.T) {
	hub, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL, testRoom)

	hub.Broadcast(otherRoom, buildEvent(1))
	hub.Broadcast(testRoom, buildEvent(1))

	assert.Equal(t, testRoom, *client.ReadEvent().Room)
}

func TestLeaveStopsEventsOfRoom(t *testing.T) {
	hub, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL, testRoom, otherRoom)
	client.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeRoomLeave, Room: new(otherRoom)})
	client.SendCommand(pingCommand)
	require.Equal(t, api.RealtimeEventTypePong, client.ReadEvent().Type)

	hub.Broadcast(otherRoom, buildEvent(1))
	hub.Broadcast(testRoom, buildEvent(1))

	assert.Equal(t, testRoom, *client.ReadEvent().Room)
}

func TestBroadcastLatestSendsOnlyLastEventOfBurst(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, subscriber := NewHub(slog.New(slog.DiscardHandler)), newSocket(nil)
		hub.socketsByRoom[testRoom] = map[*socket]struct{}{subscriber: {}}

		for commentCount := range 100 {
			hub.BroadcastLatest(testRoom, buildEvent(commentCount))
		}

		assert.JSONEq(t, `{"type":"comment:new","room":"cluster:1","commentCount":99}`, string(<-subscriber.queue))
		synctest.Wait()
		assert.Empty(t, subscriber.queue)
	})
}

func TestInvalidCommandIsAnsweredWithError(t *testing.T) {
	_, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL)

	for _, message := range []string{
		``, `{`, `[]`, `null`, `{"type":"room:join"}`, `{"type":"room:join","room":7}`,
		`{"type":"room:join","room":"user:1"}`, `{"type":"comment:new","room":"cluster:1"}`,
	} {
		require.NoError(t, client.SendText(message))
		assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeError, Code: new("invalid_command")}, client.ReadEvent(), message)
	}
}

func TestJoinIsRefusedAboveRoomLimit(t *testing.T) {
	_, baseURL := startHub(t)
	var rooms []string
	for index := range maxRoomsPerSocket {
		rooms = append(rooms, fmt.Sprintf("cluster:%d", 100+index))
	}
	client := realtimetest.Connect(t, baseURL, rooms...)

	client.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeRoomJoin, Room: new(testRoom)})

	assert.Equal(t, new("too_many_rooms"), client.ReadEvent().Code)
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	_, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL)

	require.NoError(t, client.SendText(strings.Repeat("x", maxCommandBytes+1)))

	assert.Equal(t, websocket.CloseMessageTooBig, client.ReadCloseCode())
}

func TestExcessiveCommandRateClosesSocket(t *testing.T) {
	_, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL)

	for range 10 * commandBurst {
		if client.SendText(`{"type":"room:leave","room":"cluster:1"}`) != nil {
			break
		}
	}

	assert.Equal(t, websocket.ClosePolicyViolation, client.ReadCloseCode())
}

func TestSlowClientIsDroppedWhileOthersReceiveEveryEvent(t *testing.T) {
	hub, baseURL := startHub(t)
	realtimetest.Connect(t, baseURL, testRoom)
	readingClient := realtimetest.Connect(t, baseURL, testRoom)
	largeComment := &api.Comment{Text: strings.Repeat("x", 16_000)}

	for index := 0; hub.CountSockets() == 2; index++ {
		event := buildEvent(index)
		event.Comment = largeComment
		hub.Broadcast(testRoom, event)
		require.Equal(t, index, *readingClient.ReadEvent().CommentCount)
	}

	readingClient.SendCommand(pingCommand)
	assert.Equal(t, api.RealtimeEventTypePong, readingClient.ReadEvent().Type)
}

func TestDisconnectReleasesSocketAndRoom(t *testing.T) {
	hub, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL, testRoom)

	client.Close()

	require.Eventually(t, func() bool { return hub.CountSockets() == 0 }, 10*time.Second, time.Millisecond)
	assert.Empty(t, hub.socketsByRoom)
}

func TestCloseSendsGoingAwayToOpenSockets(t *testing.T) {
	hub, baseURL := startHub(t)
	client := realtimetest.Connect(t, baseURL, testRoom)

	hub.Close()

	assert.Equal(t, websocket.CloseGoingAway, client.ReadCloseCode())
}

func TestClosedHubRefusesNewSockets(t *testing.T) {
	hub, baseURL := startHub(t)
	hub.Close()

	client := realtimetest.Connect(t, baseURL)

	assert.Equal(t, websocket.CloseTryAgainLater, client.ReadCloseCode())
}
