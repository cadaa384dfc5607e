package share

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dayplate/api/internal/account"
)

// Store reads and writes shares. Expiry is checked on every read, so it does not depend on the purge job.
type Store struct {
	db  *gorm.DB
	now func() time.Time
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB, now func() time.Time) *Store {
	return &Store{db: db, now: now}
}

// PurgeExpired deletes expired shares.
func (s *Store) PurgeExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&share{}, "expires_at <= ?", s.now()).Error
}

// RevokeAll deletes the shares of all users.
func RevokeAll(tx *gorm.DB) error {
	return tx.Exec("TRUNCATE shares").Error
}

func (s *Store) filterActive(db *gorm.DB) *gorm.DB {
	return db.Where("NOT revoked AND expires_at > ?", s.now())
}

// createShare sets the code and the timestamps of newShare and stores it, or returns errLimitReached.
func (s *Store) createShare(ctx context.Context, newShare *share) error {
	newShare.CreatedAt = s.now()
	newShare.ExpiresAt = newShare.CreatedAt.Add(shareLifetime)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(ctx, tx, newShare.OwnerID); err != nil {
			return fmt.Errorf("lock owner: %w", err)
		}
		var activeCount int64
		err := s.filterActive(tx).Model(&share{}).Where("owner_id = ?", newShare.OwnerID).Count(&activeCount).Error
		if err != nil {
			return fmt.Errorf("count active shares: %w", err)
		}
		if activeCount >= maxActiveShares {
			return errLimitReached
		}
		return insertWithUniqueCode(tx, newShare)
	})
}

func insertWithUniqueCode(tx *gorm.DB, newShare *share) error {
	for {
		newShare.Code = generateCode()
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(newShare)
		if result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
	}
}

// listActiveShares returns the owner's shares without their snapshots, newest first.
func (s *Store) listActiveShares(ctx context.Context, ownerID uuid.UUID) ([]share, error) {
	var shares []share
	err := s.filterActive(s.db.WithContext(ctx)).
		Omit("snapshot").Where("owner_id = ?", ownerID).Order("created_at DESC").Find(&shares).Error
	return shares, err
}

// openShare increments the open count and returns the share, or errUnavailable.
func (s *Store) openShare(ctx context.Context, code string) (share, error) {
	var opened share
	result := s.filterActive(s.db.WithContext(ctx)).Model(&opened).Clauses(clause.Returning{}).
		Where("code = ?", code).Update("open_count", gorm.Expr("open_count + 1"))
	if result.Error == nil && result.RowsAffected == 0 {
		return opened, errUnavailable
	}
	return opened, result.Error
}

// revokeShare erases the snapshot and keeps the row, so that a repeated request succeeds. It returns errNotOwned
// unless ownerID created the share.
func (s *Store) revokeShare(ctx context.Context, ownerID uuid.UUID, code string) error {
	result := s.db.WithContext(ctx).Model(&share{}).Where("code = ? AND owner_id = ?", code, ownerID).
		Updates(map[string]any{"revoked": true, "snapshot": gorm.Expr("NULL")})
	if result.Error == nil && result.RowsAffected == 0 {
		return errNotOwned
	}
	return result.Error
}
