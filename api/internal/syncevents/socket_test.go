package syncevents

import (
	"bufio"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// pipeResponseWriter is an http.Hijacker for one end of a net.Pipe.
type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

// connectPipe returns both ends of an in-memory WebSocket, whose deadlines use synctest's fake clock.
func connectPipe(t *testing.T) (server, client *websocket.Conn) {
	t.Helper()
	serverPipe, clientPipe := net.Pipe()
	t.Cleanup(func() { serverPipe.Close() })
	var upgrade errgroup.Group
	upgrade.Go(func() error {
		request, err := http.ReadRequest(bufio.NewReader(serverPipe))
		if err != nil {
			return err
		}
		server, err = new(websocket.Upgrader).Upgrade(pipeResponseWriter{httptest.NewRecorder(), serverPipe}, request, nil)
		return err
	})
	dialer := websocket.Dialer{NetDial: func(_, _ string) (net.Conn, error) { return clientPipe, nil }}
	client, _, err := dialer.Dial("ws://pipe.test", nil)
	require.NoError(t, err)
	require.NoError(t, upgrade.Wait())
	return server, client
}

// runIdleSocket returns the close code of a socket that receives no events and whose server shuts down after an hour.
func runIdleSocket(server, client *websocket.Conn) int {
	// The client processes pings only during a read.
	go func() { _, _, _ = client.NextReader() }()
	shutdown := make(chan struct{})
	time.AfterFunc(time.Hour, func() { close(shutdown) })
	idleSocket := &socket{connection: server, subscription: newHub().addSubscription(uuid.New())}
	const sessionCheckInterval = 2 * time.Hour
	return idleSocket.forwardEvents(shutdown, sessionCheckInterval)
}

func TestSocketThatAnswersPingsStaysOpenUntilShutdown(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		require.Equal(t, websocket.CloseGoingAway, runIdleSocket(connectPipe(t)))
	})
}

func TestSocketWithoutPongClosesAfter75Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server, client := connectPipe(t)
		client.SetPingHandler(func(string) error { return nil })
		startTime := time.Now()

		require.Equal(t, websocket.CloseTryAgainLater, runIdleSocket(server, client))
		require.Equal(t, 75*time.Second, time.Since(startTime))
	})
}

func TestMissingTokenTimesOutAfter10SecondsWithoutSignOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server, _ := connectPipe(t)
		startTime := time.Now()

		_, err := readToken(server)

		require.Error(t, err)
		require.Equal(t, websocket.CloseTryAgainLater, getCloseCode(err))
		require.Equal(t, 10*time.Second, time.Since(startTime))
	})
}
