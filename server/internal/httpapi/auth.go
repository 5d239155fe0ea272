package httpapi

import (
	"context"

	"swoop/api"
	"swoop/internal/account"
)

func (s *server) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, s.Accounts.RequestCode(ctx, request.Body.Email, getClientIP(ctx))
}

func (s *server) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	credentials := account.CodeCredentials{Email: request.Body.Email, Code: request.Body.Code, NewPassword: request.Body.NewPassword}
	session, err := s.Accounts.VerifyCode(ctx, credentials, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse(s.convertSession(session)), nil
}

func (s *server) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	session, err := s.Accounts.SignInWithPassword(ctx, request.Body.Email, request.Body.Password, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignInWithPassword200JSONResponse(s.convertSession(session)), nil
}

func (s *server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Accounts.SignOut(ctx, getPrincipal(ctx).SessionID)
}

func (s *server) convertSession(session account.Session) api.Session {
	return api.Session{Token: session.Token, IssuedAt: session.IssuedAt.UTC(), Profile: s.convertProfile(session.User)}
}
