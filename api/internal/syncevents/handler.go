package syncevents

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"dayplate/api/internal/account"
	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
	"dayplate/api/internal/recordsync"
)

const (
	authenticationTimeout = 10 * time.Second
	maxMessageBytes       = 4096
	// An event is under 100 bytes; the default buffers would take 8 KiB for each idle socket.
	socketBufferBytes = 256
)

// Options holds the dependencies of a Handler.
type Options struct {
	Broker   *Broker
	Accounts *account.Service
	Records  *recordsync.Store
	// AllowedOrigins lists the accepted browser origins. Native clients are always accepted.
	AllowedOrigins []string
	// SessionCheckInterval bounds how long a socket outlives its token's expiry, or a revocation that was published
	// while Redis was unreachable.
	SessionCheckInterval time.Duration
}

// Handler serves /sync/events.
type Handler struct {
	hub                  *hub
	accounts             *account.Service
	records              *recordsync.Store
	allowedOrigins       []string
	sessionCheckInterval time.Duration
	shutdown             chan struct{}
	openSockets          sync.WaitGroup
}

// NewHandler returns a Handler without open sockets.
func NewHandler(options Options) *Handler {
	return &Handler{
		hub:                  options.Broker.hub,
		accounts:             options.Accounts,
		records:              options.Records,
		allowedOrigins:       options.AllowedOrigins,
		sessionCheckInterval: options.SessionCheckInterval,
		shutdown:             make(chan struct{}),
	}
}

// SubscribeToSyncEvents upgrades the connection and authenticates it. It then returns and leaves the socket to new
// goroutines, which releases the request's buffers and its large stack.
func (h *Handler) SubscribeToSyncEvents(c echo.Context) error {
	// http.Server.Shutdown does not wait for a request after its upgrade.
	h.openSockets.Add(1)
	defer h.openSockets.Done()

	connection, err := h.upgradeConnection(c)
	if err != nil {
		return err
	}
	client, err := h.authenticateSocket(c.Request().Context(), connection)
	if err != nil {
		closeConnection(connection, getCloseCode(err))
		return nil
	}
	h.openSockets.Go(func() {
		defer h.hub.removeSubscription(client.subscription)
		closeConnection(connection, client.forwardEvents(h.shutdown, h.sessionCheckInterval))
	})
	return nil
}

// Close closes all sockets with code 1001 and waits for them. Call it after the HTTP server has shut down.
func (h *Handler) Close() {
	close(h.shutdown)
	h.openSockets.Wait()
}

func (h *Handler) upgradeConnection(c echo.Context) (*websocket.Conn, error) {
	failureStatus := http.StatusBadRequest
	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		ReadBufferSize:   socketBufferBytes,
		WriteBufferSize:  socketBufferBytes,
		CheckOrigin:      h.isOriginAllowed,
		Error:            func(_ http.ResponseWriter, _ *http.Request, status int, _ error) { failureStatus = status },
	}
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, echo.NewHTTPError(failureStatus, err.Error())
	}
	c.Response().Status = http.StatusSwitchingProtocols
	connection.SetReadLimit(maxMessageBytes)
	return connection, nil
}

// isOriginAllowed also accepts the server's own host, which React Native sends as the Origin.
func (h *Handler) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get(echo.HeaderOrigin)
	if origin == "" || slices.Contains(h.allowedOrigins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

// authenticateSocket verifies the first message and returns a subscribed socket whose first event is the head cursor.
func (h *Handler) authenticateSocket(ctx context.Context, connection *websocket.Conn) (*socket, error) {
	token, err := readToken(connection)
	if err != nil {
		return nil, err
	}
	caller, err := h.accounts.Authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	subscription := h.hub.addSubscription(caller.UserID)
	client := &socket{connection: connection, subscription: subscription, accounts: h.accounts, token: token}
	if err := h.sendFirstEvent(ctx, client); err != nil {
		h.hub.removeSubscription(subscription)
		return nil, err
	}
	return client, nil
}

// sendFirstEvent reads the session and the head after client has subscribed, which leaves no interval in which a
// revocation or a push is missed.
func (h *Handler) sendFirstEvent(ctx context.Context, client *socket) error {
	caller, err := h.accounts.Authenticate(ctx, client.token)
	if err != nil {
		return err
	}
	head, err := h.records.GetHead(ctx, caller.UserID)
	if err != nil {
		return err
	}
	return client.sendCursor(head)
}

func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	_, payload, err := connection.ReadMessage()
	if err != nil {
		return "", err
	}
	var message openapi.SyncEventsAuthentication
	if err := json.Unmarshal(payload, &message); err != nil {
		return "", problem.New(openapi.ProblemCodeUnauthorized, "first message must be an object with a token")
	}
	return message.Token, nil
}
