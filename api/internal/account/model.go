// Package account implements users, sessions, password reset and account deletion.
package account

import (
	"time"

	"github.com/google/uuid"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

// ErrDeleted is returned for a user who deleted the account, also while one of that user's requests is running.
var ErrDeleted = problem.New(openapi.ProblemCodeAccountDeleted, "account was deleted")

var (
	errUnauthorized       = problem.New(openapi.ProblemCodeUnauthorized, "token is missing, invalid, expired or revoked")
	errInvalidCredentials = problem.New(openapi.ProblemCodeInvalidCredentials, "email or password is incorrect")
	errEmailTaken         = problem.New(openapi.ProblemCodeEmailTaken, "email already has an account")
	errResetCodeInvalid   = problem.New(openapi.ProblemCodeResetCodeInvalid, "code is incorrect, used or expired")
)

type user struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type passwordReset struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	CodeHash          []byte
	RemainingAttempts int
	RequestedAt       time.Time
	ExpiresAt         time.Time
}

type loginThrottle struct {
	EmailHash    []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type deletedAccount struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
}
