package server

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"dayplate/api/internal/account"
	"dayplate/api/internal/config"
	"dayplate/api/internal/database"
	"dayplate/api/internal/recordsync"
	"dayplate/api/internal/share"
)

// ResetEpoch is the step after restoring a backup. It invalidates all cursors, so that devices upload what the backup
// lacks, and revokes all sessions, reset codes and shares, because the backup can hold some that were revoked since.
func ResetEpoch(ctx context.Context, settings config.Config) error {
	db, err := database.Open(ctx, settings.Database, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.RevokeAll(tx); err != nil {
			return fmt.Errorf("revoke sessions: %w", err)
		}
		if err := share.RevokeAll(tx); err != nil {
			return fmt.Errorf("revoke shares: %w", err)
		}
		return recordsync.ResetEpoch(tx)
	})
	return errors.Join(err, database.Close(db))
}
