package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dayplate/api/internal/isotime"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

const sessionLifetime = 90 * 24 * time.Hour

// RevocationPublisher is notified after the revocation of one or more of a user's sessions is committed.
type RevocationPublisher interface {
	PublishRevocation(userID uuid.UUID)
}

// Options holds the dependencies of a Service.
type Options struct {
	DB          *gorm.DB
	SigningKey  []byte
	BcryptCost  int
	Now         func() time.Time
	Revocations RevocationPublisher
	ResetQueue  ResetQueue
	ResetMailer ResetMailer
}

// Service implements the account rules.
type Service struct {
	store       store
	signer      signer
	bcryptCost  int
	now         func() time.Time
	revocations RevocationPublisher
	resetQueue  ResetQueue
	resetMailer ResetMailer
	// dummyPasswordHash is verified for an unknown email, so that its login takes as long as a known one's.
	dummyPasswordHash string
}

// NewService returns a Service, or an error if options.BcryptCost is out of range.
func NewService(options Options) (*Service, error) {
	dummyPasswordHash, err := hashPassword(rand.Text(), options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password: %w", err)
	}
	return &Service{
		store:             store{options.DB},
		signer:            signer{key: options.SigningKey, now: options.Now},
		bcryptCost:        options.BcryptCost,
		now:               options.Now,
		revocations:       options.Revocations,
		resetQueue:        options.ResetQueue,
		resetMailer:       options.ResetMailer,
		dummyPasswordHash: dummyPasswordHash,
	}, nil
}

// Authenticate returns the caller that token identifies, or unauthorized or account_deleted. A database failure is
// always service_unavailable, because a 401 would sign the user out.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	caller, err := s.signer.parseToken(token)
	if err != nil {
		return Caller{}, errUnauthorized
	}
	isActive, err := s.store.hasSession(ctx, caller.SessionID)
	if err != nil {
		return Caller{}, problem.NewUnavailable(fmt.Errorf("find session: %w", err))
	}
	if isActive {
		return caller, nil
	}
	isDeleted, err := s.store.isAccountDeleted(ctx, caller.UserID)
	if err != nil {
		return Caller{}, problem.NewUnavailable(fmt.Errorf("find deleted account: %w", err))
	}
	if isDeleted {
		return Caller{}, ErrDeleted
	}
	return Caller{}, errUnauthorized
}

// PurgeExpired deletes expired sessions, reset codes, login throttles and ids of deleted accounts.
func (s *Service) PurgeExpired(ctx context.Context) error {
	return s.store.deleteExpired(ctx, s.now())
}

func (s *Service) signUp(ctx context.Context, credentials openapi.Credentials) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return response, err
	}
	passwordHash, err := hashPassword(credentials.Password, s.bcryptCost)
	if err != nil {
		return response, err
	}
	newUser := user{ID: uuid.New(), Email: email, PasswordHash: passwordHash, CreatedAt: s.now()}
	err = s.store.runTransaction(ctx, func(tx store) error {
		if err := tx.createUser(ctx, newUser); err != nil {
			return err
		}
		response, err = s.startSession(ctx, tx, newUser)
		return err
	})
	return response, err
}

func (s *Service) refreshSession(ctx context.Context, caller Caller) (openapi.AuthResponse, error) {
	owner, found, err := s.store.findUser(ctx, caller.UserID)
	if err != nil {
		return openapi.AuthResponse{}, err
	}
	if !found {
		return openapi.AuthResponse{}, ErrDeleted
	}
	renewed := session{ID: caller.SessionID, UserID: owner.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := s.store.updateSessionExpiry(ctx, renewed); err != nil {
		return openapi.AuthResponse{}, err
	}
	return s.createAuthResponse(owner, renewed)
}

func (s *Service) logOut(ctx context.Context, caller Caller) error {
	if err := s.store.deleteSession(ctx, caller.SessionID); err != nil {
		return err
	}
	s.revocations.PublishRevocation(caller.UserID)
	return nil
}

func (s *Service) deleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.store.runTransaction(ctx, func(tx store) error {
		owner, found, err := tx.lockUser(ctx, userID)
		if err != nil || !found {
			return err
		}
		if err := tx.deleteLoginThrottle(ctx, s.signer.hashEmail(owner.Email)); err != nil {
			return err
		}
		return tx.deleteUser(ctx, deletedAccount{UserID: userID, ExpiresAt: s.now().Add(sessionLifetime)})
	})
	if err != nil {
		return err
	}
	s.revocations.PublishRevocation(userID)
	return nil
}

func (s *Service) startSession(ctx context.Context, tx store, owner user) (openapi.AuthResponse, error) {
	newSession := session{ID: uuid.New(), UserID: owner.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := tx.createSession(ctx, newSession); err != nil {
		return openapi.AuthResponse{}, err
	}
	return s.createAuthResponse(owner, newSession)
}

func (s *Service) createAuthResponse(owner user, current session) (openapi.AuthResponse, error) {
	token, err := s.signer.signToken(current)
	return openapi.AuthResponse{
		Token: token,
		User:  openapi.User{ID: owner.ID.String(), Email: owner.Email, CreatedAt: isotime.Timestamp(owner.CreatedAt)},
	}, err
}
