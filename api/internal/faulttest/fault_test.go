//go:build faults && unix

// Package faulttest crashes the server, PostgreSQL and Redis under load. It starts private instances of all three,
// so it needs initdb, postgres and redis-server, and ignores DATABASE_URL and REDIS_URL:
//
//	go -C api test -tags faults -count=1 ./internal/faulttest
package faulttest

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dayplate/api/internal/apitest"
)

const (
	deviceCount         = 8
	roundCount          = 2
	pushesBetweenFaults = 200
	failuresPerOutage   = 50
)

// workload counts the requests of all devices.
type workload struct {
	acknowledgedCount atomic.Int64
	failureCount      atomic.Int64
}

// runDevice pushes and pulls until ctx is canceled. It returns an error if a pull does not return exactly the changes
// that were acknowledged since the previous one.
func (w *workload) runDevice(ctx context.Context, client apitest.Client) (acknowledgedIDs []any, err error) {
	var page apitest.Page
	for ctx.Err() == nil {
		changes := []apitest.Change{apitest.NewDiaryEntry(), apitest.NewWaterEntry()}
		// The retry of a push whose response was lost is acknowledged as superseded.
		err := w.retryRequest(func() error {
			return client.CallAPI(http.MethodPost, "/sync/push", apitest.Object{"changes": changes}, nil)
		})
		if err != nil {
			return nil, err
		}
		acknowledgedIDs = append(acknowledgedIDs, listIDs(changes)...)
		w.acknowledgedCount.Add(1)

		cursor := page.Cursor
		err = w.retryRequest(func() (err error) {
			page, err = client.PullChanges(cursor)
			return err
		})
		if err != nil {
			return nil, err
		}
		if !slices.Equal(listIDs(changes), listIDs(page.Changes)) {
			return nil, fmt.Errorf("pull returned ids %v; expected %v", listIDs(page.Changes), listIDs(changes))
		}
	}
	return acknowledgedIDs, nil
}

// retryRequest repeats send after a connection error or a 503. Any other failure, such as a 401, is returned.
func (w *workload) retryRequest(send func() error) error {
	var permanentError error
	timeoutError := apitest.RetryUntilSuccess(func() error {
		err := send()
		if failure, ok := errors.AsType[*apitest.StatusError](err); ok && failure.Status != http.StatusServiceUnavailable {
			permanentError = err
			return nil
		}
		if err != nil {
			w.failureCount.Add(1)
		}
		return err
	})
	return errors.Join(permanentError, timeoutError)
}

func listIDs(changes []apitest.Change) []any {
	ids := make([]any, len(changes))
	for index, change := range changes {
		ids[index] = change.Record["id"]
	}
	return ids
}

// waitForIncrease waits until counter has grown by amount. It fails the test if a device's error cancels ctx.
func waitForIncrease(ctx context.Context, t *testing.T, counter *atomic.Int64, amount int64) {
	t.Helper()
	expected := counter.Load() + amount
	require.NoError(t, apitest.RetryUntilSuccess(func() error {
		if actual := counter.Load(); actual < expected && ctx.Err() == nil {
			return fmt.Errorf("counter is %d; expected at least %d", actual, expected)
		}
		return nil
	}))
	require.NoError(t, context.Cause(ctx))
}

func TestCrashesLoseNoAcknowledgedChangeAndNoSession(t *testing.T) {
	postgres, redis := startPostgres(t), startRedis(t)
	inbox, err := apitest.StartInbox(apitest.InboxOptions{})
	require.NoError(t, err)
	defer inbox.Close()
	variables := apitest.NewVariables(postgres.url, redis.url, inbox)
	variables["LOG_LEVEL"] = "error"
	server, err := apitest.BuildServerProcess(t.TempDir(), variables, t.Output())
	require.NoError(t, err)
	require.NoError(t, server.Start())
	defer server.Kill()

	var load workload
	loadContext, stopLoad := context.WithCancel(t.Context())
	defer stopLoad()
	devices, ctx := errgroup.WithContext(loadContext)
	clients, acknowledgedIDs := make([]apitest.Client, deviceCount), make([][]any, deviceCount)
	for index := range clients {
		clients[index], err = server.Client.SignUp()
		require.NoError(t, err)
		devices.Go(func() (err error) {
			acknowledgedIDs[index], err = load.runDevice(ctx, clients[index])
			return err
		})
	}

	for range roundCount {
		waitForIncrease(ctx, t, &load.acknowledgedCount, pushesBetweenFaults)
		server.Kill()
		waitForIncrease(ctx, t, &load.failureCount, failuresPerOutage)
		require.NoError(t, server.Start())

		waitForIncrease(ctx, t, &load.acknowledgedCount, pushesBetweenFaults)
		postgres.crash()
		waitForIncrease(ctx, t, &load.failureCount, failuresPerOutage)
		postgres.start(t)

		waitForIncrease(ctx, t, &load.acknowledgedCount, pushesBetweenFaults)
		redis.crash()
		waitForIncrease(ctx, t, &load.acknowledgedCount, pushesBetweenFaults)
		redis.start(t)
	}
	stopLoad()
	require.NoError(t, devices.Wait())

	for index, client := range clients {
		stored, err := client.PullChanges("")
		require.NoError(t, err)
		require.Equal(t, acknowledgedIDs[index], listIDs(stored.Changes))
	}
	err = apitest.RetryUntilSuccess(func() error {
		_, err := clients[0].RequestResetCode(inbox)
		return err
	})
	require.NoError(t, err, "jobs must resume after the restart of Redis")
	require.NoError(t, server.Stop(syscall.SIGTERM))
	t.Logf("%d acknowledged pushes, %d failed requests", load.acknowledgedCount.Load(), load.failureCount.Load())
}
