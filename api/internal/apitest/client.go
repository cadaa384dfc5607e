package apitest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"dayplate/api/internal/openapi"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

const responseTimeout = time.Minute

var httpClient = &http.Client{Timeout: responseTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

// Client calls one server instance as one session. Copy it to change a field.
type Client struct {
	BaseURL string
	Token   string
	User    openapi.User
	Header  http.Header
}

// Response is a completely read HTTP response.
type Response struct {
	Request *http.Request
	Status  int
	Header  http.Header
	Body    []byte
}

// StatusError is a response whose status is above 299.
type StatusError struct {
	Response
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("%s %s: status %d: %s", e.Request.Method, e.Request.URL.Path, e.Status, e.Body)
}

// Page is a response of /sync/pull.
type Page struct {
	Changes []Change `json:"changes"`
	Cursor  string   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// SendRequest sends a []byte body as it is, and any other non-nil body as JSON.
func (c Client) SendRequest(method, path string, body any) (Response, error) {
	payload, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		if payload, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequest(method, c.BaseURL+path, bytes.NewReader(payload))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Request: request, Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// CallAPI sends a request and decodes the response into result, unless it is nil, or returns a StatusError.
func (c Client) CallAPI(method, path string, body, result any) error {
	response, err := c.SendRequest(method, path, body)
	if err != nil {
		return err
	}
	if response.Status >= http.StatusMultipleChoices {
		return &StatusError{response}
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

// GenerateEmail returns an address that has no account.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.test"
}

// SignUp returns a client for a new account.
func (c Client) SignUp() (Client, error) {
	return c.startSession("/auth/signup", GenerateEmail())
}

// LogIn returns a client for a new session of c's user.
func (c Client) LogIn() (Client, error) {
	return c.startSession("/auth/login", c.User.Email)
}

func (c Client) startSession(path, email string) (Client, error) {
	var response openapi.AuthResponse
	err := c.CallAPI(http.MethodPost, path, openapi.Credentials{Email: email, Password: Password}, &response)
	c.Token, c.User = response.Token, response.User
	return c, err
}

// RequestResetCode requests a password reset for c's user and waits for that user's first code in inbox.
func (c Client) RequestResetCode(inbox *Inbox) (string, error) {
	if err := c.CallAPI(http.MethodPost, "/auth/reset/request", Object{"email": c.User.Email}, nil); err != nil {
		return "", err
	}
	var code string
	err := RetryUntilSuccess(func() error {
		codes := inbox.ListCodes(c.User.Email)
		if len(codes) == 0 {
			return errors.New("inbox has no reset mail")
		}
		code = codes[0]
		return nil
	})
	return code, err
}

// PushChanges returns an error unless every change is applied.
func (c Client) PushChanges(changes ...Change) error {
	var response struct {
		Results []struct{ Status openapi.PushResultStatus }
	}
	if err := c.CallAPI(http.MethodPost, "/sync/push", Object{"changes": changes}, &response); err != nil {
		return err
	}
	for index, result := range response.Results {
		if result.Status != openapi.PushResultStatusApplied {
			return fmt.Errorf("change %d was %s", index, result.Status)
		}
	}
	return nil
}

// PullChanges returns all pages after the cursor since as one page. An empty since pulls from the start.
func (c Client) PullChanges(since string) (Page, error) {
	merged := Page{Cursor: since, HasMore: true}
	for merged.HasMore {
		var page Page
		if err := c.CallAPI(http.MethodGet, FormatPullPath(merged.Cursor), nil, &page); err != nil {
			return Page{}, err
		}
		merged = Page{Changes: append(merged.Changes, page.Changes...), Cursor: page.Cursor, HasMore: page.HasMore}
	}
	return merged, nil
}

// FormatPullPath returns the path and query of a pull. An empty since is omitted.
func FormatPullPath(since string) string {
	if since == "" {
		return "/sync/pull"
	}
	return "/sync/pull?since=" + url.QueryEscape(since)
}

// Socket is a connection to /sync/events.
type Socket struct {
	*websocket.Conn
}

// OpenSocket connects and sends c's token.
func (c Client) OpenSocket() (Socket, error) {
	dialer := websocket.Dialer{HandshakeTimeout: responseTimeout}
	connection, _, err := dialer.Dial("ws"+strings.TrimPrefix(c.BaseURL, "http")+"/sync/events", c.Header)
	if err != nil {
		return Socket{}, err
	}
	if err := connection.WriteJSON(openapi.SyncEventsAuthentication{Token: c.Token}); err != nil {
		return Socket{}, errors.Join(err, connection.Close())
	}
	return Socket{connection}, nil
}

// ReadCursor waits for the next event.
func (s Socket) ReadCursor() (string, error) {
	if err := s.SetReadDeadline(time.Now().Add(responseTimeout)); err != nil {
		return "", err
	}
	var event openapi.SyncEvent
	err := s.ReadJSON(&event)
	return event.Cursor, err
}
