package account

import (
	"context"

	"dayplate/api/internal/openapi"
)

// Handler serves /auth and /account. The generated server ignores a response that is returned with an error.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler for service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SignUp fails with invalid_email, invalid_password or email_taken.
func (h *Handler) SignUp(
	ctx context.Context, request openapi.SignUpRequestObject,
) (openapi.SignUpResponseObject, error) {
	body, err := h.service.signUp(ctx, *request.Body)
	return openapi.SignUp201JSONResponse{AuthenticatedJSONResponse: openapi.AuthenticatedJSONResponse(body)}, err
}

// LogIn fails with invalid_email, invalid_credentials or rate_limited.
func (h *Handler) LogIn(ctx context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	body, err := h.service.logIn(ctx, *request.Body)
	return openapi.LogIn200JSONResponse{AuthenticatedJSONResponse: openapi.AuthenticatedJSONResponse(body)}, err
}

// RefreshSession extends the caller's session. Earlier tokens stay valid until their own expiry.
func (h *Handler) RefreshSession(
	ctx context.Context, _ openapi.RefreshSessionRequestObject,
) (openapi.RefreshSessionResponseObject, error) {
	body, err := h.service.refreshSession(ctx, MustGetCaller(ctx))
	return openapi.RefreshSession200JSONResponse{AuthenticatedJSONResponse: openapi.AuthenticatedJSONResponse(body)}, err
}

// LogOut revokes the caller's session and no other.
func (h *Handler) LogOut(ctx context.Context, _ openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, h.service.logOut(ctx, MustGetCaller(ctx))
}

// RequestPasswordReset fails with invalid_email, or with service_unavailable while Redis is unreachable.
func (h *Handler) RequestPasswordReset(
	ctx context.Context, request openapi.RequestPasswordResetRequestObject,
) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, h.service.requestReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset fails with invalid_email, invalid_password or reset_code_invalid. Only the last one consumes
// an attempt.
func (h *Handler) ConfirmPasswordReset(
	ctx context.Context, request openapi.ConfirmPasswordResetRequestObject,
) (openapi.ConfirmPasswordResetResponseObject, error) {
	body, err := h.service.confirmReset(ctx, *request.Body)
	return openapi.ConfirmPasswordReset200JSONResponse{
		AuthenticatedJSONResponse: openapi.AuthenticatedJSONResponse(body),
	}, err
}

// DeleteAccount deletes the caller's account with its sessions, records and shares.
func (h *Handler) DeleteAccount(
	ctx context.Context, _ openapi.DeleteAccountRequestObject,
) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, h.service.deleteAccount(ctx, MustGetCaller(ctx).UserID)
}
