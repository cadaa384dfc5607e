package server_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/server"
)

const closeCodeUnauthorized = 4401

// openSocket returns an authenticated socket whose first event was the current cursor.
func openSocket(t *testing.T, user apitest.Client) apitest.Socket {
	t.Helper()
	socket, err := user.OpenSocket()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, socket.Close()) })
	requireCurrentCursor(t, user, socket)
	return socket
}

func requireCurrentCursor(t *testing.T, user apitest.Client, socket apitest.Socket) {
	t.Helper()
	cursor, err := socket.ReadCursor()
	require.NoError(t, err)
	require.Equal(t, pullChanges(t, user, "").Cursor, cursor)
}

func requirePushNotifies(t *testing.T, user apitest.Client, sockets ...apitest.Socket) {
	t.Helper()
	require.NoError(t, user.PushChanges(apitest.NewWaterEntry()))
	for _, socket := range sockets {
		requireCurrentCursor(t, user, socket)
	}
}

func requireCloseCode(t *testing.T, expectedCode int, socket apitest.Socket) {
	t.Helper()
	_, err := socket.ReadCursor()
	require.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func shortenSessionCheckInterval(options *server.Options) {
	options.SessionCheckInterval = 10 * time.Millisecond
}

func TestEachPushNotifiesSocketsOnBothInstancesOnce(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user, second := signUp(t, deployment.startInstance(t)), deployment.startInstance(t)
	localSocket, remoteSocket := openSocket(t, user), openSocket(t, switchInstance(logIn(t, user), second))
	deployment.waitForSubscriptions(t)

	for range 3 {
		requirePushNotifies(t, user, localSocket, remoteSocket)
	}
}

func TestAccountDeletionClosesSocketsOnBothInstances(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user, second := signUp(t, deployment.startInstance(t)), deployment.startInstance(t)
	localSocket, remoteSocket := openSocket(t, user), openSocket(t, switchInstance(logIn(t, user), second))
	deployment.waitForSubscriptions(t)

	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/account"))

	requireCloseCode(t, closeCodeUnauthorized, localSocket)
	requireCloseCode(t, closeCodeUnauthorized, remoteSocket)
}

func TestLogoutClosesOnlySocketsOfThatSession(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	otherDevice := logIn(t, user)
	socket, otherSocket := openSocket(t, user), openSocket(t, otherDevice)

	requireStatus(t, http.StatusNoContent, sendPost(t, user, "/auth/logout", nil))

	requireCloseCode(t, closeCodeUnauthorized, socket)
	requirePushNotifies(t, otherDevice, otherSocket)
}

func TestPeriodicCheckClosesOnlySocketWithExpiredToken(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t, shortenSessionCheckInterval))
	deployment.advanceClock(89 * day)
	otherDevice := logIn(t, user)
	socket, otherSocket := openSocket(t, user), openSocket(t, otherDevice)

	deployment.advanceClock(2 * day)

	requireCloseCode(t, closeCodeUnauthorized, socket)
	requirePushNotifies(t, otherDevice, otherSocket)
}

// sessionLookupTracer is a pgx.QueryTracer that is called after each session lookup.
type sessionLookupTracer func()

type querySQLKey struct{}

func (sessionLookupTracer) TraceQueryStart(
	ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData,
) context.Context {
	return context.WithValue(ctx, querySQLKey{}, query.SQL)
}

func (callback sessionLookupTracer) TraceQueryEnd(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryEndData) {
	if strings.Contains(ctx.Value(querySQLKey{}).(string), "FROM sessions") {
		callback()
	}
}

func TestRevocationDuringAuthenticationClosesSocket(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	revokeSessions := sync.OnceFunc(func() {
		assert.NoError(t, apitest.ExecuteSQL(t.Context(), deployment.storage.DatabaseURL, "DELETE FROM sessions"))
	})
	user := signUp(t, deployment.startInstance(t, func(options *server.Options) {
		options.Config.Database.Tracer = sessionLookupTracer(revokeSessions)
	}))

	socket, err := user.OpenSocket()

	require.NoError(t, err)
	defer socket.Close()
	requireCloseCode(t, closeCodeUnauthorized, socket)
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	socket, err := sharedServer.OpenSocket()
	require.NoError(t, err)
	defer socket.Close()

	requireCloseCode(t, closeCodeUnauthorized, socket)
}

func TestSocketAcceptsOnlyAllowedAndOwnOrigins(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.variables["CORS_ALLOWED_ORIGINS"] = "https://preview.test"
	user := signUp(t, deployment.startInstance(t))

	for _, origin := range []string{"https://preview.test", apitest.PublicURL, user.BaseURL} {
		user.Header = http.Header{"Origin": {origin}}
		openSocket(t, user)
	}
	user.Header = http.Header{"Origin": {"https://other.test"}}
	_, err := user.OpenSocket()
	require.ErrorIs(t, err, websocket.ErrBadHandshake)
}

func TestSyncEventsRequiresUpgrade(t *testing.T) {
	t.Parallel()
	requireProblem(t, http.StatusBadRequest, "invalid_request", sendGet(t, sharedServer, "/sync/events"))
}
