package httpapi

import (
	"context"
	"encoding/json"
	"log/slog"

	"swoop/api"
	"swoop/internal/community"
	"swoop/internal/database"
	"swoop/internal/realtime"
)

// NewCommunitySubscription returns the Subscription that forwards every replica's events to hub.
func NewCommunitySubscription(hub *realtime.Hub, logger *slog.Logger) database.Subscription {
	return database.Subscription{
		Channel: community.EventChannel,
		OnNotification: func(_ context.Context, payload string) {
			var event community.Event
			if err := json.Unmarshal([]byte(payload), &event); err != nil {
				logger.Error("decode community event", "error", err)
				return
			}
			broadcast := hub.Broadcast
			if event.Type == community.EventVoteUpdate {
				broadcast = hub.BroadcastLatest
			}
			broadcast(event.Target.FormatRoom(), convertEvent(event))
		},
		OnReconnect: hub.RepeatAcknowledgements,
	}
}

func convertEvent(event community.Event) api.RealtimeEvent {
	converted := api.RealtimeEvent{Type: api.RealtimeEventType(event.Type), CommentID: event.CommentID, CommentCount: event.CommentCount}
	if event.Comment != nil {
		converted.Comment = new(convertComment(*event.Comment))
	}
	if event.Options != nil {
		converted.Options = new(mapSlice(event.Options, convertPollOption))
	}
	return converted
}
