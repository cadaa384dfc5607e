package server_test

import (
	"context"
	"net"
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/server"
)

// faultyDialer simulates the outage of a service that other tests are still using.
type faultyDialer struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func (d *faultyDialer) DialContext(ctx context.Context, network, address string) (net.Conn, error) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.isDown {
		return nil, syscall.ECONNREFUSED
	}
	connection, err := new(net.Dialer).DialContext(ctx, network, address)
	if err == nil {
		d.connections = append(d.connections, connection)
	}
	return connection, err
}

// setDown closes all open connections, and refuses new ones while isDown is true.
func (d *faultyDialer) setDown(isDown bool) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	for _, connection := range d.connections {
		connection.Close()
	}
	d.isDown, d.connections = isDown, nil
}

func (d *faultyDialer) interceptRedis(options *server.Options) {
	options.Config.Redis.Dialer = d.DialContext
}

func (d *faultyDialer) interceptPostgres(options *server.Options) {
	options.Config.Database.DialFunc = d.DialContext
}

func TestLoginSyncAndSharingWorkWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	dialer := &faultyDialer{isDown: true}
	user := signUp(t, newDeployment(t).startInstance(t, dialer.interceptRedis))
	changes := apitest.NewChangeOfEachType()

	require.NoError(t, user.PushChanges(changes...))

	requireEqualJSON(t, changes, pullChanges(t, logIn(t, user), "").Changes)
	requireStatus(t, http.StatusOK, sendGet(t, user, shareProduct(t, user)))
	requireStatus(t, http.StatusOK, sendGet(t, user, "/readyz"))
	requirePushNotifies(t, user, openSocket(t, user))
}

func TestResetRequestIsUnavailableForAnyAddressWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	dialer := &faultyDialer{isDown: true}
	user := signUp(t, newDeployment(t).startInstance(t, dialer.interceptRedis))

	for _, email := range []string{user.User.Email, apitest.GenerateEmail()} {
		response := sendPost(t, user, "/auth/reset/request", object{"email": email})
		requireProblem(t, http.StatusServiceUnavailable, "service_unavailable", response)
	}
}

func TestInstanceStartedWithoutRedisSubscribesLater(t *testing.T) {
	t.Parallel()
	deployment, dialer := newDeployment(t), &faultyDialer{isDown: true}
	user := signUp(t, deployment.startInstance(t))
	socket := openSocket(t, switchInstance(user, deployment.startInstance(t, dialer.interceptRedis)))

	dialer.setDown(false)
	deployment.waitForSubscriptions(t)

	requirePushNotifies(t, user, socket)
}

func TestLogoutClosesSocketOnInstanceWithoutRedis(t *testing.T) {
	t.Parallel()
	deployment, dialer := newDeployment(t), &faultyDialer{isDown: true}
	user := signUp(t, deployment.startInstance(t))
	second := deployment.startInstance(t, dialer.interceptRedis, shortenSessionCheckInterval)
	socket := openSocket(t, switchInstance(user, second))

	requireStatus(t, http.StatusNoContent, sendPost(t, user, "/auth/logout", nil))

	requireCloseCode(t, closeCodeUnauthorized, socket)
}

func TestPostgresOutageIsUnavailableAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	dialer := &faultyDialer{}
	user := signUp(t, newDeployment(t).startInstance(t, dialer.interceptPostgres))

	dialer.setDown(true)

	for _, response := range []apitest.Response{
		postLogin(t, user, user.User.Email, apitest.Password), sendGet(t, user, "/sync/pull"), sendGet(t, user, "/readyz"),
	} {
		requireProblem(t, http.StatusServiceUnavailable, "service_unavailable", response)
	}
	requireStatus(t, http.StatusOK, sendGet(t, user, "/healthz"))
	socket, err := user.OpenSocket()
	require.NoError(t, err)
	defer socket.Close()
	requireCloseCode(t, websocket.CloseTryAgainLater, socket)

	dialer.setDown(false)
	requireStatus(t, http.StatusOK, sendGet(t, user, "/sync/pull"))
}
