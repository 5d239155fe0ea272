package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/accountsync"
)

func (s *server) SyncAccount(ctx context.Context, request api.SyncAccountRequestObject) (api.SyncAccountResponseObject, error) {
	state, err := s.Sync.SyncAccount(ctx, getPrincipal(ctx), mapSlice(request.Body.Operations, parseSyncOperation))
	if err != nil {
		return nil, err
	}
	return api.SyncAccount200JSONResponse{
		FollowedTopics: mapSlice(state.FollowedTopics, convertTopic),
		BlockedTopics:  mapSlice(state.BlockedTopics, convertTopic),
		BlockedSources: mapSlice(state.BlockedSources, convertSource),
		SavedItems:     mapSlice(state.SavedItems, convertSavedItem),
		CollapsedMode:  state.CollapsedMode,
		PushThreshold:  api.PushThreshold(state.PushThreshold),
		ServerTime:     state.ServerTime.UTC(),
	}, nil
}

func parseSyncOperation(operation api.SyncOperation) accountsync.Operation {
	return accountsync.Operation{
		Action:    string(operation.Action),
		ItemID:    getOrZero(operation.ItemID),
		ChangedAt: operation.ChangedAt,
		SavedAt:   operation.SavedAt,
	}
}

func convertSavedItem(item accountsync.SavedItem) api.SavedItemReference {
	return api.SavedItemReference{
		ItemType:    api.SavedItemType(item.ItemType),
		ItemID:      item.ItemID,
		SavedAt:     item.SavedAt,
		IsAvailable: item.IsAvailable,
	}
}
