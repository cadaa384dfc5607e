// Package problem defines the errors that clients can see, and maps their codes to HTTP statuses.
package problem

import (
	"fmt"
	"net/http"
	"time"

	"dayplate/api/internal/openapi"
)

var statusByCode = map[openapi.ProblemCode]int{
	openapi.ProblemCodeInvalidRequest:     http.StatusBadRequest,
	openapi.ProblemCodeInvalidEmail:       http.StatusBadRequest,
	openapi.ProblemCodeInvalidPassword:    http.StatusBadRequest,
	openapi.ProblemCodeInvalidRecord:      http.StatusBadRequest,
	openapi.ProblemCodeInvalidSnapshot:    http.StatusBadRequest,
	openapi.ProblemCodeResetCodeInvalid:   http.StatusBadRequest,
	openapi.ProblemCodeInvalidCredentials: http.StatusUnauthorized,
	openapi.ProblemCodeUnauthorized:       http.StatusUnauthorized,
	openapi.ProblemCodeAccountDeleted:     http.StatusUnauthorized,
	openapi.ProblemCodeNotFound:           http.StatusNotFound,
	openapi.ProblemCodeMethodNotAllowed:   http.StatusMethodNotAllowed,
	openapi.ProblemCodeEmailTaken:         http.StatusConflict,
	openapi.ProblemCodeCursorInvalid:      http.StatusConflict,
	openapi.ProblemCodeShareLimitReached:  http.StatusConflict,
	openapi.ProblemCodeShareUnavailable:   http.StatusGone,
	openapi.ProblemCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	openapi.ProblemCodeRateLimited:        http.StatusTooManyRequests,
	openapi.ProblemCodeInternalError:      http.StatusInternalServerError,
	openapi.ProblemCodeServiceUnavailable: http.StatusServiceUnavailable,
}

// Error is a failure that is sent to the client as an RFC 9457 problem.
type Error struct {
	Code   openapi.ProblemCode
	Status int
	Detail string
	// RetryAfter, if positive, is sent as the Retry-After header.
	RetryAfter time.Duration
	// cause is logged and never sent.
	cause error
}

// New returns an Error with the status of code and a formatted detail.
func New(code openapi.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Status: statusByCode[code], Detail: fmt.Sprintf(format, arguments...)}
}

// NewRateLimited returns a 429 that tells the client to wait for retryAfter.
func NewRateLimited(retryAfter time.Duration) *Error {
	err := New(openapi.ProblemCodeRateLimited, "rate limit exceeded")
	err.RetryAfter = retryAfter
	return err
}

// NewUnavailable returns a 503 for cause, a failure of PostgreSQL or Redis.
func NewUnavailable(cause error) *Error {
	err := New(openapi.ProblemCodeServiceUnavailable, "service is temporarily unavailable")
	err.cause = cause
	return err
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// Body returns the JSON form of e.
func (e *Error) Body() *openapi.Problem {
	return &openapi.Problem{
		Type:   "about:blank",
		Title:  http.StatusText(e.Status),
		Status: e.Status,
		Code:   e.Code,
		Detail: e.Detail,
	}
}
