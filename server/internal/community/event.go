package community

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swoop/internal/database"
)

// EventChannel is the NOTIFY channel whose payloads are JSON-encoded Events.
const EventChannel = "community_events"

// EventType is the name that an Event has on the WebSocket.
type EventType string

// The types of Event.
const (
	EventCommentNew     EventType = "comment:new"
	EventCommentRemoved EventType = "comment:removed"
	EventVoteUpdate     EventType = "vote:update"
	EventPostRemoved    EventType = "post:removed"
)

// Event is a change to public content. It is self-contained, so that a replica broadcasts it without
// a query: the longest comment encodes to 6,000 bytes, within NOTIFY's limit of 7,999.
type Event struct {
	Type         EventType
	Target       Target
	Comment      *Comment
	CommentID    *uuid.UUID
	CommentCount *int
	Options      []PollOption
}

// publishEvent sends event when tx commits. The lock on the target's row keeps its events in order.
func publishEvent(tx *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	return database.Notify(tx, EventChannel, string(payload))
}
