package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const (
	resetCodeLifetime      = 15 * time.Minute
	maxResetAttempts       = 5
	minResetMailInterval   = time.Minute
	resetMailWindow        = 24 * time.Hour
	maxResetMailsPerWindow = 5
)

// ResetRequest is the payload of a reset mail job. It holds no email and no code, because failed jobs are archived.
type ResetRequest struct {
	ID uuid.UUID `json:"id"`
	// UserID is uuid.Nil for an address without an account.
	UserID      uuid.UUID `json:"userId"`
	RequestedAt time.Time `json:"requestedAt"`
}

// ResetQueue schedules a call of Service.SendResetMail, with retries.
type ResetQueue interface {
	EnqueueResetMail(ctx context.Context, request ResetRequest) error
}

// ResetMailer sends a reset code to its user.
type ResetMailer interface {
	SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// requestReset enqueues a job for unknown addresses too, so that neither the status nor the response time depends on
// whether the account exists.
func (s *Service) requestReset(ctx context.Context, rawEmail string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	owner, _, err := s.store.findUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	request := ResetRequest{ID: uuid.New(), UserID: owner.ID, RequestedAt: s.now()}
	if err := s.resetQueue.EnqueueResetMail(ctx, request); err != nil {
		return problem.NewUnavailable(fmt.Errorf("enqueue reset mail: %w", err))
	}
	return nil
}

// SendResetMail stores a new code and mails it. It does nothing if the user is unknown or the request is throttled.
func (s *Service) SendResetMail(ctx context.Context, request ResetRequest) error {
	code, err := generateResetCode()
	if err != nil {
		return err
	}
	var recipient string
	err = s.store.runTransaction(ctx, func(tx store) error {
		owner, found, err := tx.lockUser(ctx, request.UserID)
		if err != nil || !found {
			return err
		}
		recentResets, err := tx.listResets(ctx, owner.ID, request.RequestedAt.Add(-resetMailWindow))
		if err != nil {
			return err
		}
		reset, isAllowed := planReset(request, recentResets)
		if !isAllowed {
			return nil
		}
		reset.CodeHash = s.signer.hashResetCode(reset.ID, code)
		reset.ExpiresAt = s.now().Add(resetCodeLifetime)
		recipient = owner.Email
		return tx.saveReset(ctx, reset)
	})
	if err != nil || recipient == "" {
		return err
	}
	return s.resetMailer.SendResetCode(ctx, recipient, code, resetCodeLifetime)
}

// planReset returns the row for request and whether a mail may be sent, given recentResets, newest first. A retried
// job reuses its row, so it is not throttled and grants no additional attempts.
func planReset(request ResetRequest, recentResets []passwordReset) (reset passwordReset, isAllowed bool) {
	if len(recentResets) > 0 {
		latest := recentResets[0]
		if latest.ID == request.ID {
			return latest, latest.RemainingAttempts > 0
		}
		if len(recentResets) >= maxResetMailsPerWindow || request.RequestedAt.Sub(latest.RequestedAt) < minResetMailInterval {
			return passwordReset{}, false
		}
	}
	return passwordReset{
		ID:                request.ID,
		UserID:            request.UserID,
		RequestedAt:       request.RequestedAt,
		RemainingAttempts: maxResetAttempts,
	}, true
}

func generateResetCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

func (s *Service) confirmReset(
	ctx context.Context, confirmation openapi.PasswordResetConfirmation,
) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	email, err := normalizeEmail(confirmation.Email)
	if err != nil {
		return response, err
	}
	passwordHash, err := hashPassword(confirmation.Password, s.bcryptCost)
	if err != nil {
		return response, err
	}
	// An incorrect code is no error inside the transaction: a rollback would discard the counted attempt.
	var confirmedUserID uuid.UUID
	err = s.store.runTransaction(ctx, func(tx store) error {
		owner, found, err := tx.lockUserByEmail(ctx, email)
		if err != nil || !found {
			return err
		}
		isCorrect, err := s.consumeResetAttempt(ctx, tx, owner.ID, confirmation.Code)
		if err != nil || !isCorrect {
			return err
		}
		if err := s.replacePassword(ctx, tx, owner, passwordHash); err != nil {
			return err
		}
		confirmedUserID = owner.ID
		response, err = s.startSession(ctx, tx, owner)
		return err
	})
	if err != nil {
		return response, err
	}
	if confirmedUserID == uuid.Nil {
		return response, errResetCodeInvalid
	}
	s.revocations.PublishRevocation(confirmedUserID)
	return response, nil
}

// consumeResetAttempt reports whether code matches the user's latest reset; a match voids the code. tx must hold the
// user's row lock.
func (s *Service) consumeResetAttempt(ctx context.Context, tx store, userID uuid.UUID, code string) (bool, error) {
	now := s.now()
	recentResets, err := tx.listResets(ctx, userID, now.Add(-resetMailWindow))
	if err != nil || len(recentResets) == 0 {
		return false, err
	}
	reset := recentResets[0]
	if reset.RemainingAttempts == 0 || !now.Before(reset.ExpiresAt) {
		return false, nil
	}
	reset.RemainingAttempts--
	isCorrect := hmac.Equal(reset.CodeHash, s.signer.hashResetCode(reset.ID, code))
	if isCorrect {
		reset.RemainingAttempts = 0
	}
	return isCorrect, tx.saveReset(ctx, reset)
}

func (s *Service) replacePassword(ctx context.Context, tx store, owner user, passwordHash string) error {
	if err := tx.updatePasswordHash(ctx, owner.ID, passwordHash); err != nil {
		return err
	}
	if err := tx.deleteUserSessions(ctx, owner.ID); err != nil {
		return err
	}
	return tx.deleteLoginThrottle(ctx, s.signer.hashEmail(owner.Email))
}
