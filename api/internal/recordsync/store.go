// Package recordsync implements push and pull: last write wins per record, ordered by a per-user version.
package recordsync

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dayplate/api/internal/account"
)

// cursorColumns selects a Cursor from a row of users. The epoch is read each time, so a reset needs no restart.
const cursorColumns = "(SELECT epoch FROM sync_epoch) AS epoch, sync_version AS version"

// Store reads and writes records. Every query is scoped to one owner.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// GetHead returns the cursor after the user's last committed push, or account.ErrDeleted.
func (s *Store) GetHead(ctx context.Context, ownerID uuid.UUID) (Cursor, error) {
	return scanCursor(s.db.WithContext(ctx).Raw("SELECT "+cursorColumns+" FROM users WHERE id = ?", ownerID))
}

// reserveVersions advances the user's version by count and returns the new head. The row lock that it takes lasts
// until tx ends, so one user's versions become visible in ascending order.
func reserveVersions(tx *gorm.DB, ownerID uuid.UUID, count int) (Cursor, error) {
	return scanCursor(tx.Raw(
		"UPDATE users SET sync_version = sync_version + ? WHERE id = ? RETURNING "+cursorColumns, count, ownerID))
}

func scanCursor(query *gorm.DB) (Cursor, error) {
	var cursor Cursor
	result := query.Find(&cursor)
	if result.Error == nil && result.RowsAffected == 0 {
		return cursor, account.ErrDeleted
	}
	return cursor, result.Error
}

// ResetEpoch invalidates every cursor, which makes each device push its records again and pull from the start.
func ResetEpoch(tx *gorm.DB) error {
	return tx.Exec("UPDATE sync_epoch SET epoch = DEFAULT").Error
}
