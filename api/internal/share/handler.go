package share

import (
	"context"

	"dayplate/api/internal/account"
	"dayplate/api/internal/config"
	"dayplate/api/internal/isotime"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const maxSnapshotBytes = 512 << 10

// Handler serves /shares, the page at /share/:code and the association files.
type Handler struct {
	store     *Store
	publicURL string
	appLinks  config.AppLinks
}

// NewHandler returns a Handler whose links start with publicURL.
func NewHandler(store *Store, publicURL string, appLinks config.AppLinks) *Handler {
	return &Handler{store: store, publicURL: publicURL, appLinks: appLinks}
}

// CreateShare fails with invalid_request, invalid_snapshot, payload_too_large or share_limit_reached.
func (h *Handler) CreateShare(
	ctx context.Context, request openapi.CreateShareRequestObject,
) (openapi.CreateShareResponseObject, error) {
	body := request.Body
	if !body.ItemType.Valid() {
		return nil, problem.New(openapi.ProblemCodeInvalidRequest, "itemType must be product, recipe or template")
	}
	if len(body.Snapshot) > maxSnapshotBytes {
		return nil, problem.New(openapi.ProblemCodePayloadTooLarge,
			"snapshot has %d bytes; the maximum is %d", len(body.Snapshot), maxSnapshotBytes)
	}
	snapshot, name, err := decodeSnapshot(body.Snapshot, body.ItemType)
	if err != nil {
		return nil, problem.New(openapi.ProblemCodeInvalidSnapshot, "%v", err)
	}
	created := share{OwnerID: account.MustGetCaller(ctx).UserID, ItemType: body.ItemType, Name: name, Snapshot: snapshot}
	if err := h.store.createShare(ctx, &created); err != nil {
		return nil, err
	}
	return openapi.CreateShare201JSONResponse{
		Code:      created.Code,
		URL:       h.formatURL(created.Code),
		ExpiresAt: isotime.Timestamp(created.ExpiresAt),
	}, nil
}

// ListShares returns the caller's active shares.
func (h *Handler) ListShares(
	ctx context.Context, _ openapi.ListSharesRequestObject,
) (openapi.ListSharesResponseObject, error) {
	shares, err := h.store.listActiveShares(ctx, account.MustGetCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	summaries := make([]openapi.ShareSummary, len(shares))
	for index, active := range shares {
		summaries[index] = openapi.ShareSummary{
			Code:      active.Code,
			URL:       h.formatURL(active.Code),
			ItemType:  active.ItemType,
			Name:      active.Name,
			CreatedAt: isotime.Timestamp(active.CreatedAt),
			ExpiresAt: isotime.Timestamp(active.ExpiresAt),
			OpenCount: active.OpenCount,
		}
	}
	return openapi.ListShares200JSONResponse{Shares: summaries}, nil
}

// OpenShare returns the snapshot to any authenticated caller who has the code. It fails with share_unavailable.
func (h *Handler) OpenShare(
	ctx context.Context, request openapi.OpenShareRequestObject,
) (openapi.OpenShareResponseObject, error) {
	code, isValid := normalizeCode(request.Code)
	if !isValid {
		return nil, errUnavailable
	}
	opened, err := h.store.openShare(ctx, code)
	if err != nil {
		return nil, err
	}
	return openapi.OpenShare200JSONResponse{
		ItemType:  opened.ItemType,
		Snapshot:  opened.Snapshot,
		IsOwner:   opened.OwnerID == account.MustGetCaller(ctx).UserID,
		ExpiresAt: isotime.Timestamp(opened.ExpiresAt),
	}, nil
}

// RevokeShare fails with not_found unless the caller owns the share.
func (h *Handler) RevokeShare(
	ctx context.Context, request openapi.RevokeShareRequestObject,
) (openapi.RevokeShareResponseObject, error) {
	code, isValid := normalizeCode(request.Code)
	if !isValid {
		return nil, errNotOwned
	}
	return openapi.RevokeShare204Response{}, h.store.revokeShare(ctx, account.MustGetCaller(ctx).UserID, code)
}

func (h *Handler) formatURL(code string) string {
	return h.publicURL + "/share/" + code
}
