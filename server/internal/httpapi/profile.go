package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/account"
)

func (s *server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(s.convertProfile(user)), nil
}

func (s *server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	user, err := s.Accounts.SetDisplayName(ctx, getPrincipal(ctx).UserID, request.Body.DisplayName, getOrZero(request.Body.AcceptsRules))
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(s.convertProfile(user)), nil
}

func (s *server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteUser(ctx, getPrincipal(ctx).UserID)
}

func (s *server) convertProfile(user account.User) api.Profile {
	return api.Profile{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        api.Role(user.Role),
		IsSuspended: user.SuspendedAt != nil,
		AdFree:      s.Accounts.IsAdFree(user),
		AdFreeUntil: user.AdFreeUntil,
		CreatedAt:   user.CreatedAt,
	}
}
