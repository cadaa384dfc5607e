package account

import (
	"context"

	"github.com/google/uuid"
)

// Caller is the authenticated user and session of a request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type callerKey struct{}

// WithCaller returns a copy of ctx that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// MustGetCaller returns the caller that ctx carries. It panics if the route has no authentication middleware.
func MustGetCaller(ctx context.Context) Caller {
	return ctx.Value(callerKey{}).(Caller)
}
