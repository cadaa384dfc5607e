// Package health serves the liveness and readiness probes.
package health

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const pingTimeout = 2 * time.Second

// Handler serves /healthz and /readyz.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler that probes db.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// GetLiveness always succeeds.
func (h *Handler) GetLiveness(
	context.Context, openapi.GetLivenessRequestObject,
) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness200Response{}, nil
}

// GetReadiness fails with service_unavailable while PostgreSQL is unreachable. Redis is not required.
func (h *Handler) GetReadiness(
	ctx context.Context, _ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, problem.NewUnavailable(fmt.Errorf("ping PostgreSQL: %w", err))
	}
	return openapi.GetReadiness200Response{}, nil
}
