package realtime

import (
	"encoding/json"
	"net/http"
	"regexp"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"swoop/api"
)

const (
	maxCommandBytes   = 512
	commandsPerSecond = 10
	commandBurst      = 100
	pongTimeout       = 2*pingInterval + writeTimeout
)

var roomPattern = regexp.MustCompile(`^(cluster:[1-9][0-9]{0,17}|post:[0-9a-f-]{36})$`)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   maxCommandBytes,
	WriteBufferPool:  &sync.Pool{},
	// Any origin may connect: the socket takes no credentials and carries only public content.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeHTTP upgrades the request and returns when the socket closes.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	socket := newSocket(connection)
	if !h.addSocket(socket) {
		socket.close(websocket.CloseTryAgainLater)
		return
	}
	defer h.removeSocket(socket)
	defer socket.close(websocket.CloseNormalClosure)
	go socket.writeMessages()
	h.readCommands(socket)
}

func (h *Hub) readCommands(socket *socket) {
	connection := socket.connection
	extendReadDeadline := func() error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(func(string) error { return extendReadDeadline() })
	connection.SetReadLimit(maxCommandBytes)
	limiter := rate.NewLimiter(commandsPerSecond, commandBurst)
	for extendReadDeadline() == nil {
		_, message, err := connection.ReadMessage()
		if err != nil {
			return
		}
		if !limiter.Allow() {
			socket.close(websocket.ClosePolicyViolation)
			return
		}
		h.executeCommand(socket, message)
	}
}

func (h *Hub) executeCommand(socket *socket, message []byte) {
	command, isValid := parseCommand(message)
	if !isValid {
		h.sendReply(socket, api.RealtimeEvent{Type: api.RealtimeEventTypeError, Code: new("invalid_command")})
		return
	}
	switch command.Type {
	case api.RealtimeCommandTypePing:
		h.sendReply(socket, api.RealtimeEvent{Type: api.RealtimeEventTypePong})
	case api.RealtimeCommandTypeRoomJoin:
		h.joinRoom(socket, *command.Room)
	case api.RealtimeCommandTypeRoomLeave:
		h.leaveRoom(socket, *command.Room)
	}
}

func parseCommand(message []byte) (command api.RealtimeCommand, isValid bool) {
	if json.Unmarshal(message, &command) != nil || !command.Type.Valid() {
		return command, false
	}
	hasRoom := command.Room != nil && roomPattern.MatchString(*command.Room)
	return command, hasRoom || command.Type == api.RealtimeCommandTypePing
}
