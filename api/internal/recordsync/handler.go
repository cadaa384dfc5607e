package recordsync

import (
	"context"

	"github.com/google/uuid"

	"dayplate/api/internal/account"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const (
	maxChangesPerPush = 500
	maxRecordsPerPage = 2000
)

// CursorPublisher is notified after a push is committed. It must not block.
type CursorPublisher interface {
	PublishCursor(userID uuid.UUID, cursor Cursor)
}

// Handler serves /sync/push and /sync/pull for the caller's own records.
type Handler struct {
	store     *Store
	publisher CursorPublisher
}

// NewHandler returns a Handler that reports committed pushes to publisher.
func NewHandler(store *Store, publisher CursorPublisher) *Handler {
	return &Handler{store: store, publisher: publisher}
}

// PushChanges fails with invalid_request or payload_too_large. An invalid change only gets a rejected result.
func (h *Handler) PushChanges(
	ctx context.Context, request openapi.PushChangesRequestObject,
) (openapi.PushChangesResponseObject, error) {
	rawChanges := request.Body.Changes
	if rawChanges == nil {
		return nil, problem.New(openapi.ProblemCodeInvalidRequest, "changes is required")
	}
	if len(rawChanges) > maxChangesPerPush {
		return nil, problem.New(openapi.ProblemCodePayloadTooLarge,
			"changes has %d items; the maximum is %d", len(rawChanges), maxChangesPerPush)
	}
	changes := make([]change, len(rawChanges))
	for index, raw := range rawChanges {
		changes[index] = decodeChange(raw)
	}

	userID := account.MustGetCaller(ctx).UserID
	outcome, err := h.store.applyChanges(ctx, userID, changes)
	if err != nil {
		return nil, err
	}
	if outcome.newHead != nil {
		h.publisher.PublishCursor(userID, *outcome.newHead)
	}
	return openapi.PushChanges200JSONResponse{Results: outcome.results}, nil
}

// PullChanges fails with invalid_request or cursor_invalid.
func (h *Handler) PullChanges(
	ctx context.Context, request openapi.PullChangesRequestObject,
) (openapi.PullChangesResponseObject, error) {
	limit := maxRecordsPerPage
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	if limit < 1 || limit > maxRecordsPerPage {
		return nil, problem.New(openapi.ProblemCodeInvalidRequest,
			"limit is %d; it must be from 1 to %d", limit, maxRecordsPerPage)
	}
	page, err := h.store.readPage(ctx, account.MustGetCaller(ctx).UserID, request.Params.Since, limit)
	return openapi.PullChanges200JSONResponse(page), err
}
