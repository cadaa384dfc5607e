package server_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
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
