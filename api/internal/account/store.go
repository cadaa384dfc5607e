package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// userRowLock is the lock that an UPDATE of the user's row takes. Unlike FOR UPDATE, it admits foreign key checks.
var userRowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser locks the user's row until tx ends. It returns ErrDeleted if there is no such user.
func LockUser(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	_, found, err := store{tx}.lockUser(ctx, userID)
	if err == nil && !found {
		return ErrDeleted
	}
	return err
}

type store struct {
	db *gorm.DB
}

func (s store) runTransaction(ctx context.Context, run func(tx store) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return run(store{tx}) })
}

func findOne[T any](query *gorm.DB) (row T, found bool, err error) {
	result := query.Find(&row)
	return row, result.RowsAffected > 0, result.Error
}

func (s store) createUser(ctx context.Context, newUser user) error {
	err := s.db.WithContext(ctx).Create(&newUser).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errEmailTaken
	}
	return err
}

func (s store) findUser(ctx context.Context, userID uuid.UUID) (user, bool, error) {
	return findOne[user](s.db.WithContext(ctx).Where("id = ?", userID))
}

func (s store) findUserByEmail(ctx context.Context, email string) (user, bool, error) {
	return findOne[user](s.db.WithContext(ctx).Where("email = ?", email))
}

func (s store) lockUser(ctx context.Context, userID uuid.UUID) (user, bool, error) {
	return findOne[user](s.db.WithContext(ctx).Clauses(userRowLock).Where("id = ?", userID))
}

func (s store) lockUserByEmail(ctx context.Context, email string) (user, bool, error) {
	return findOne[user](s.db.WithContext(ctx).Clauses(userRowLock).Where("email = ?", email))
}

func (s store) updatePasswordHash(ctx context.Context, userID uuid.UUID, passwordHash string) error {
	return s.db.WithContext(ctx).Model(&user{}).Where("id = ?", userID).Update("password_hash", passwordHash).Error
}

// deleteUser replaces the user's row with tombstone. Foreign keys cascade to sessions, codes, records and shares.
func (s store) deleteUser(ctx context.Context, tombstone deletedAccount) error {
	if err := s.db.WithContext(ctx).Delete(&user{}, "id = ?", tombstone.UserID).Error; err != nil {
		return err
	}
	return s.db.WithContext(ctx).Create(&tombstone).Error
}

func (s store) isAccountDeleted(ctx context.Context, userID uuid.UUID) (bool, error) {
	_, found, err := findOne[deletedAccount](s.db.WithContext(ctx).Where("user_id = ?", userID))
	return found, err
}

func (s store) createSession(ctx context.Context, newSession session) error {
	return s.db.WithContext(ctx).Create(&newSession).Error
}

// hasSession runs for every authenticated request, so it reads only the row count.
func (s store) hasSession(ctx context.Context, sessionID uuid.UUID) (bool, error) {
	result := s.db.WithContext(ctx).Exec("SELECT 1 FROM sessions WHERE id = ?", sessionID)
	return result.RowsAffected > 0, result.Error
}

// updateSessionExpiry returns errUnauthorized if the session was revoked.
func (s store) updateSessionExpiry(ctx context.Context, renewed session) error {
	result := s.db.WithContext(ctx).Model(&renewed).Update("expires_at", renewed.ExpiresAt)
	if result.Error == nil && result.RowsAffected == 0 {
		return errUnauthorized
	}
	return result.Error
}

func (s store) deleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error
}

func (s store) deleteUserSessions(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&session{}, "user_id = ?", userID).Error
}

// listResets returns the user's resets that were requested after since, newest first.
func (s store) listResets(ctx context.Context, userID uuid.UUID, since time.Time) ([]passwordReset, error) {
	var resets []passwordReset
	err := s.db.WithContext(ctx).
		Where("user_id = ? AND requested_at > ?", userID, since).Order("requested_at DESC").Find(&resets).Error
	return resets, err
}

func (s store) saveReset(ctx context.Context, reset passwordReset) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error
}

// incrementLoginAttempts counts one attempt atomically. The first attempt starts a window that ends at windowEnd.
func (s store) incrementLoginAttempts(
	ctx context.Context, emailHash []byte, now, windowEnd time.Time,
) (loginThrottle, error) {
	const isWindowOpen = "login_throttles.expires_at > ? AND login_throttles.attempt_count > 0"
	throttle := loginThrottle{EmailHash: emailHash, AttemptCount: 1, ExpiresAt: windowEnd}
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}, clause.OnConflict{
		Columns: []clause.Column{{Name: "email_hash"}},
		DoUpdates: clause.Assignments(map[string]any{
			"attempt_count": gorm.Expr("CASE WHEN "+isWindowOpen+" THEN login_throttles.attempt_count + 1 ELSE 1 END", now),
			"expires_at":    gorm.Expr("CASE WHEN "+isWindowOpen+" THEN login_throttles.expires_at ELSE ? END", now, windowEnd),
		}),
	}).Create(&throttle).Error
	return throttle, err
}

func (s store) decrementLoginAttempts(ctx context.Context, emailHash []byte) error {
	return s.db.WithContext(ctx).Model(&loginThrottle{}).Where("email_hash = ? AND attempt_count > 0", emailHash).
		Update("attempt_count", gorm.Expr("attempt_count - 1")).Error
}

func (s store) deleteLoginThrottle(ctx context.Context, emailHash []byte) error {
	return s.db.WithContext(ctx).Where("email_hash = ?", emailHash).Delete(&loginThrottle{}).Error
}

func (s store) deleteExpired(ctx context.Context, now time.Time) error {
	db := s.db.WithContext(ctx)
	return errors.Join(
		db.Delete(&session{}, "expires_at <= ?", now).Error,
		db.Delete(&loginThrottle{}, "expires_at <= ?", now).Error,
		db.Delete(&deletedAccount{}, "expires_at <= ?", now).Error,
		db.Delete(&passwordReset{}, "requested_at <= ?", now.Add(-resetMailWindow)).Error,
	)
}

// RevokeAll deletes the sessions and reset codes of all users.
func RevokeAll(tx *gorm.DB) error {
	return tx.Exec("TRUNCATE sessions, password_resets").Error
}
