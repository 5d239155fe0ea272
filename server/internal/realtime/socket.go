package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxQueuedMessages = 256
	pingInterval      = 30 * time.Second
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
)

// socket is one client's connection. Only writeMessages writes data frames to it.
type socket struct {
	connection *websocket.Conn
	queue      chan []byte
	closed     chan struct{}
	closeOnce  sync.Once
}

func newSocket(connection *websocket.Conn) *socket {
	return &socket{connection: connection, queue: make(chan []byte, maxQueuedMessages), closed: make(chan struct{})}
}

// enqueueMessage closes the socket when its queue is full. The client then reconnects and refetches.
func (s *socket) enqueueMessage(message []byte) {
	select {
	case s.queue <- message:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

func (s *socket) writeMessages() {
	defer s.close(websocket.CloseTryAgainLater)
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var err error
	for err == nil {
		select {
		case message := <-s.queue:
			err = s.writeFrame(websocket.TextMessage, message)
		case <-pingTicker.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		case <-s.closed:
			return
		}
	}
}

func (s *socket) writeFrame(messageType int, payload []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(messageType, payload)
}

// close returns immediately. The first call's closeCode is sent to the client.
func (s *socket) close(closeCode int) {
	s.closeOnce.Do(func() {
		close(s.closed)
		go func() {
			// The close frame is best effort: the client may have stopped reading.
			_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout))
			s.connection.Close()
		}()
	})
}
