package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/billing"
)

func (s *server) VerifyPurchase(ctx context.Context, request api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	adFreeUntil, err := s.Billing.VerifyPurchase(ctx, getPrincipal(ctx).UserID, billing.Store(request.Body.Store), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.VerifyPurchase200JSONResponse{AdFreeUntil: adFreeUntil}, nil
}

func (s *server) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	return api.ReceiveAppStoreNotification204Response{}, s.Billing.ApplyAppStoreNotification(ctx, request.Body.SignedPayload)
}
