package account

import (
	"context"
	"time"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const (
	maxFailedLogins   = 10
	failedLoginWindow = 15 * time.Minute
)

func (s *Service) logIn(ctx context.Context, credentials openapi.Credentials) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return response, err
	}
	emailHash := s.signer.hashEmail(email)
	if err := s.reserveLoginAttempt(ctx, emailHash); err != nil {
		return response, err
	}
	verified, err := s.verifyCredentials(ctx, email, credentials.Password)
	if err != nil {
		return response, err
	}
	err = s.store.runTransaction(ctx, func(tx store) error {
		// A reset that committed while bcrypt was running must also exclude this login.
		current, found, err := tx.lockUser(ctx, verified.ID)
		if err != nil {
			return err
		}
		if !found || current.PasswordHash != verified.PasswordHash {
			return errInvalidCredentials
		}
		if err := tx.decrementLoginAttempts(ctx, emailHash); err != nil {
			return err
		}
		response, err = s.startSession(ctx, tx, current)
		return err
	})
	return response, err
}

// reserveLoginAttempt counts the attempt as failed before the password is verified, so that concurrent requests
// cannot exceed maxFailedLogins. An attempt that is refused with rate_limited is not counted.
func (s *Service) reserveLoginAttempt(ctx context.Context, emailHash []byte) error {
	now := s.now()
	return s.store.runTransaction(ctx, func(tx store) error {
		throttle, err := tx.incrementLoginAttempts(ctx, emailHash, now, now.Add(failedLoginWindow))
		if err == nil && throttle.AttemptCount > maxFailedLogins {
			return problem.NewRateLimited(throttle.ExpiresAt.Sub(now))
		}
		return err
	})
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (user, error) {
	candidate, found, err := s.store.findUserByEmail(ctx, email)
	if err != nil {
		return user{}, err
	}
	if !found {
		candidate.PasswordHash = s.dummyPasswordHash
	}
	if !verifyPassword(password, candidate.PasswordHash) || !found {
		return user{}, errInvalidCredentials
	}
	return candidate, nil
}
