package server_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/config"
	"dayplate/api/internal/server"
)

// With 6 connections per instance, this semaphore keeps the tests below PostgreSQL's default max_connections of 100.
var deploymentSemaphore = make(chan struct{}, 4)

// deployment is one database, job queue, SMTP inbox and clock, shared by its in-process server instances.
type deployment struct {
	storage   *apitest.Storage
	inbox     *apitest.Inbox
	variables apitest.Variables
	unixMilli atomic.Int64
	instances []instance
}

type instance struct {
	client apitest.Client
	stop   func() error
}

type serverOption func(*server.Options)

func createDeployment() (*deployment, error) {
	inbox, err := apitest.StartInbox(apitest.InboxOptions{})
	if err != nil {
		return nil, err
	}
	storage, err := apitest.CreateStorage(context.Background())
	if err != nil {
		return nil, errors.Join(err, inbox.Close())
	}
	variables := apitest.NewVariables(storage.DatabaseURL, storage.RedisURL, inbox)
	variables["DATABASE_MAX_CONNECTIONS"] = "6"
	created := &deployment{storage: storage, inbox: inbox, variables: variables}
	created.unixMilli.Store(time.Date(2026, time.May, 2, 12, 0, 0, 0, time.UTC).UnixMilli())
	return created, nil
}

// newDeployment returns a deployment without instances that is closed when the test ends.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	deploymentSemaphore <- struct{}{}
	t.Cleanup(func() { <-deploymentSemaphore })
	created, err := createDeployment()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Close()) })
	return created
}

func (d *deployment) Close() error {
	var err error
	for _, running := range d.instances {
		err = errors.Join(err, running.stop())
	}
	return errors.Join(err, d.inbox.Close(), d.storage.Close())
}

func (d *deployment) loadConfig() (config.Config, error) {
	return config.Load(func(name string) string { return d.variables[name] })
}

func (d *deployment) launchInstance(overrides ...serverOption) (instance, error) {
	settings, err := d.loadConfig()
	if err != nil {
		return instance{}, err
	}
	options := server.Options{
		Config:               settings,
		Logger:               slog.New(slog.DiscardHandler),
		Now:                  func() time.Time { return time.UnixMilli(d.unixMilli.Load()) },
		BcryptCost:           bcrypt.MinCost,
		PurgeSchedule:        "@every 1h",
		SessionCheckInterval: time.Hour,
	}
	for _, override := range overrides {
		override(&options)
	}
	created, err := server.New(context.Background(), options)
	if err != nil {
		return instance{}, err
	}
	listener, err := apitest.ListenOnLoopback()
	if err != nil {
		return instance{}, err
	}
	ctx, cancel := context.WithCancel(context.Background())
	runErrors := make(chan error)
	go func() { runErrors <- created.Run(ctx, listener) }()
	launched := instance{
		client: apitest.Client{BaseURL: "http://" + listener.Addr().String()},
		stop: sync.OnceValue(func() error {
			cancel()
			return <-runErrors
		}),
	}
	d.instances = append(d.instances, launched)
	return launched, nil
}

// startInstance returns an unauthenticated client of a new instance.
func (d *deployment) startInstance(t *testing.T, overrides ...serverOption) apitest.Client {
	t.Helper()
	launched, err := d.launchInstance(overrides...)
	require.NoError(t, err)
	return launched.client
}

func (d *deployment) advanceClock(duration time.Duration) {
	d.unixMilli.Add(duration.Milliseconds())
}

// waitForJobs waits until the queue has no pending, active or retrying job.
func (d *deployment) waitForJobs(t *testing.T) {
	t.Helper()
	inspector := asynq.NewInspectorFromRedisClient(d.storage.Redis)
	waitUntil(t, func() bool {
		queue, err := inspector.GetQueueInfo(d.storage.Name)
		return err == nil && queue.Size == 0
	})
}

// waitForSubscriptions waits until every instance is subscribed to the Redis channel.
func (d *deployment) waitForSubscriptions(t *testing.T) {
	t.Helper()
	channelName := d.storage.Name + ":sync-events"
	waitUntil(t, func() bool {
		return d.storage.Redis.PubSubNumSub(t.Context(), channelName).Val()[channelName] == int64(len(d.instances))
	})
}

// countRows returns the row count of each non-empty table that can hold user data.
func (d *deployment) countRows(t *testing.T) map[string]int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.storage.DatabaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var tableNames []string
	require.NoError(t, connection.QueryRow(t.Context(), `SELECT array_agg(tablename::text) FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'sync_epoch')`).Scan(&tableNames))
	rowCounts := map[string]int{}
	for _, tableName := range tableNames {
		var rowCount int
		require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+tableName).Scan(&rowCount))
		if rowCount > 0 {
			rowCounts[tableName] = rowCount
		}
	}
	return rowCounts
}
