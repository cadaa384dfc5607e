package syncevents

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"dayplate/api/internal/account"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
	"dayplate/api/internal/recordsync"
)

const (
	closeCodeUnauthorized = 4401

	writeTimeout = 10 * time.Second
	pingInterval = 30 * time.Second
	pongTimeout  = 75 * time.Second
)

// socket is an authenticated connection.
type socket struct {
	connection   *websocket.Conn
	subscription *subscription
	accounts     *account.Service
	token        string
}

// forwardEvents is the connection's only writer. It runs until the client disconnects, the session ends or shutdown
// is closed, and returns the close code.
func (s *socket) forwardEvents(shutdown <-chan struct{}, sessionCheckInterval time.Duration) int {
	readErrors := make(chan error, 1)
	go func() { readErrors <- s.discardMessages() }()
	pings := time.Tick(pingInterval)
	sessionChecks := time.Tick(sessionCheckInterval)
	for {
		var err error
		select {
		case cursor := <-s.subscription.cursors:
			err = s.sendCursor(cursor)
		case <-s.subscription.revocations:
			err = s.verifySession()
		case <-sessionChecks:
			err = s.verifySession()
		case <-pings:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case err = <-readErrors:
		case <-shutdown:
			return websocket.CloseGoingAway
		}
		if err != nil {
			return getCloseCode(err)
		}
	}
}

// discardMessages reads until the connection fails, because pong and close frames are only processed during a read.
func (s *socket) discardMessages() error {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
	return err
}

func (s *socket) sendCursor(cursor recordsync.Cursor) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(openapi.SyncEvent{Cursor: cursor.String()})
}

func (s *socket) verifySession() error {
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	_, err := s.accounts.Authenticate(ctx, s.token)
	return err
}

// getCloseCode returns 4401 only for an invalid session. A timeout or a database failure must not sign the user out.
func getCloseCode(err error) int {
	if failure, ok := errors.AsType[*problem.Error](err); ok && failure.Status == http.StatusUnauthorized {
		return closeCodeUnauthorized
	}
	return websocket.CloseTryAgainLater
}

// closeConnection ignores errors, because the peer may have disconnected already.
func closeConnection(connection *websocket.Conn, code int) {
	message := websocket.FormatCloseMessage(code, "")
	_ = connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(writeTimeout))
	_ = connection.Close()
}
