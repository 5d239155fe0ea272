package httpapi

import (
	"context"

	"github.com/google/uuid"

	"swoop/api"
)

func (s *server) GetOperator(context.Context, api.GetOperatorRequestObject) (api.GetOperatorResponseObject, error) {
	return api.GetOperator200JSONResponse{ContactEmail: s.ContactEmail}, nil
}

func (s *server) CreateFeedback(ctx context.Context, request api.CreateFeedbackRequestObject) (api.CreateFeedbackResponseObject, error) {
	var userID *uuid.UUID
	if principal, ok := findPrincipal(ctx); ok {
		userID = &principal.UserID
	}
	return api.CreateFeedback204Response{}, s.Feedback.CreateMessage(ctx, request.Body.Text, userID, getClientIP(ctx))
}
