package httpapi

import (
	"context"
	"errors"

	"swoop/api"
)

func (s *server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

func (s *server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := s.PingDatabase(ctx); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
