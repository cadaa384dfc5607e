package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/database"
)

func TestConnectionsHaveIdleTransactionTimeout(t *testing.T) {
	storage, err := apitest.CreateStorage(t.Context())
	require.NoError(t, err)
	defer storage.Close()
	config, err := pgx.ParseConfig(storage.DatabaseURL)
	require.NoError(t, err)

	db, err := database.Open(t.Context(), config, 1)

	require.NoError(t, err)
	defer database.Close(db)
	var timeout string
	require.NoError(t, db.Raw("SHOW idle_in_transaction_session_timeout").Scan(&timeout).Error)
	require.Equal(t, "1min", timeout)
}
