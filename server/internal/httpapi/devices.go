package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/notification"
)

func (s *server) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	registration := notification.Registration{
		Token:            request.Params.XDeviceToken,
		BlockedTopicIDs:  request.Body.BlockedTopicIds,
		BlockedSourceIDs: request.Body.BlockedSourceIds,
	}
	if principal, ok := findPrincipal(ctx); ok {
		registration.SessionID = &principal.SessionID
	}
	return api.RegisterDevice204Response{}, s.Notifications.RegisterDevice(ctx, registration)
}

func (s *server) UnregisterDevice(ctx context.Context, request api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	return api.UnregisterDevice204Response{}, s.Notifications.UnregisterDevice(ctx, request.Params.XDeviceToken)
}

func (s *server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	clusterIDs, err := s.Notifications.ListPendingClusterIDs(ctx, request.Params.XDeviceToken)
	if err != nil {
		return nil, err
	}
	clusters, err := s.Feed.FindClusters(ctx, clusterIDs)
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{Items: mapSlice(clusters, convertCluster)}, nil
}

func (s *server) AcknowledgeNotification(ctx context.Context, request api.AcknowledgeNotificationRequestObject) (api.AcknowledgeNotificationResponseObject, error) {
	clusterID, err := parseClusterID(request.ClusterID)
	if err != nil {
		return nil, err
	}
	return api.AcknowledgeNotification204Response{}, s.Notifications.AcknowledgeNotification(ctx, request.Params.XDeviceToken, clusterID)
}
