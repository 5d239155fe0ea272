// Package realtime serves the WebSocket that pushes a room's events to its subscribers.
// The RealtimeCommand and RealtimeEvent schemas of api/openapi.yaml describe the protocol.
package realtime

import (
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"swoop/api"
)

const (
	maxSockets        = 10_000
	maxRoomsPerSocket = 20
	coalesceInterval  = 100 * time.Millisecond
)

// Hub tracks one replica's sockets and their rooms. It is an http.Handler.
type Hub struct {
	logger      *slog.Logger
	openSockets sync.WaitGroup

	mutex         sync.Mutex
	isClosed      bool
	roomsBySocket map[*socket]map[string]struct{}
	socketsByRoom map[string]map[*socket]struct{}
	pendingEvents map[string]api.RealtimeEvent
}

// NewHub returns a Hub with no sockets.
func NewHub(logger *slog.Logger) *Hub {
	return &Hub{
		logger:        logger,
		roomsBySocket: map[*socket]map[string]struct{}{},
		socketsByRoom: map[string]map[*socket]struct{}{},
		pendingEvents: map[string]api.RealtimeEvent{},
	}
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.roomsBySocket)
}

// Broadcast queues event for every socket in room. It never waits for a client.
func (h *Hub) Broadcast(room string, event api.RealtimeEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.sendToRoom(room, event)
}

// BroadcastLatest broadcasts only the last event that it receives for room within coalesceInterval.
// It suits events that supersede each other, such as vote totals.
func (h *Hub) BroadcastLatest(room string, event api.RealtimeEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isScheduled := h.pendingEvents[room]; !isScheduled {
		time.AfterFunc(coalesceInterval, func() { h.flushPendingEvent(room) })
	}
	h.pendingEvents[room] = event
}

// RepeatAcknowledgements sends room:joined to every room, so that clients refetch lost events.
func (h *Hub) RepeatAcknowledgements() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for room := range h.socketsByRoom {
		h.sendToRoom(room, api.RealtimeEvent{Type: api.RealtimeEventTypeRoomJoined})
	}
}

// Close refuses new sockets, closes the open ones and waits for their handlers to return.
// http.Server.Shutdown does not close hijacked connections.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for socket := range h.roomsBySocket {
		socket.close(websocket.CloseGoingAway)
	}
	h.mutex.Unlock()
	h.openSockets.Wait()
}

func (h *Hub) flushPendingEvent(room string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.sendToRoom(room, h.pendingEvents[room])
	delete(h.pendingEvents, room)
}

func (h *Hub) addSocket(socket *socket) (isAdded bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.roomsBySocket) >= maxSockets {
		return false
	}
	h.roomsBySocket[socket] = map[string]struct{}{}
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeSocket(socket *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for room := range h.roomsBySocket[socket] {
		h.deleteMembership(socket, room)
	}
	delete(h.roomsBySocket, socket)
	h.openSockets.Done()
}

// joinRoom replies while it holds h.mutex, so that the acknowledgement precedes the room's events.
func (h *Hub) joinRoom(subscriber *socket, room string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	rooms := h.roomsBySocket[subscriber]
	if _, isMember := rooms[room]; !isMember && len(rooms) >= maxRoomsPerSocket {
		h.sendReply(subscriber, api.RealtimeEvent{Type: api.RealtimeEventTypeError, Room: &room, Code: new("too_many_rooms")})
		return
	}
	rooms[room] = struct{}{}
	if h.socketsByRoom[room] == nil {
		h.socketsByRoom[room] = map[*socket]struct{}{}
	}
	h.socketsByRoom[room][subscriber] = struct{}{}
	h.sendReply(subscriber, api.RealtimeEvent{Type: api.RealtimeEventTypeRoomJoined, Room: &room})
}

func (h *Hub) leaveRoom(socket *socket, room string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.deleteMembership(socket, room)
}

// deleteMembership requires h.mutex.
func (h *Hub) deleteMembership(socket *socket, room string) {
	delete(h.roomsBySocket[socket], room)
	delete(h.socketsByRoom[room], socket)
	if len(h.socketsByRoom[room]) == 0 {
		delete(h.socketsByRoom, room)
	}
}

// sendToRoom requires h.mutex.
func (h *Hub) sendToRoom(room string, event api.RealtimeEvent) {
	event.Room = &room
	if message, ok := h.encodeEvent(event); ok {
		for socket := range h.socketsByRoom[room] {
			socket.enqueueMessage(message)
		}
	}
}

func (h *Hub) sendReply(socket *socket, event api.RealtimeEvent) {
	if message, ok := h.encodeEvent(event); ok {
		socket.enqueueMessage(message)
	}
}

func (h *Hub) encodeEvent(event api.RealtimeEvent) ([]byte, bool) {
	message, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("encode realtime event", "type", event.Type, "error", err)
	}
	return message, err == nil
}
