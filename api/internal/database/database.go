// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dayplate/api/migrations"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionLifetime = 30 * time.Minute
	// Each row count of a multi-row INSERT is a separate prepared statement. These two values bound the memory that
	// PostgreSQL holds for them on each connection.
	maxRowsPerInsert       = 100
	statementCacheCapacity = 128

	migrationLockPollSeconds = 1
	migrationLockPollCount   = 300
)

// Open connects to PostgreSQL and applies pending migrations. Concurrent callers wait for an advisory lock.
func Open(ctx context.Context, config *pgx.ConnConfig, maxConnections int) (*gorm.DB, error) {
	config = config.Copy()
	config.StatementCacheCapacity = statementCacheCapacity
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate the database at DATABASE_URL: %w", err), pool.Close())
	}
	pool.SetMaxOpenConns(maxConnections)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which hold emails and diary content.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		CreateBatchSize:        maxRowsPerInsert,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// pgx then sends a uuid.UUID in binary, instead of formatting and parsing it for every parameter.
	pgxuuid.Register(connection.TypeMap())
	// If this host fails during a push, PostgreSQL would hold the user's row lock until TCP keepalive detects the
	// failure, by default after two hours. The value exceeds the request timeout.
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '1min'")
	return err
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockPollCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
