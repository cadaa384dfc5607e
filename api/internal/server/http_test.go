package server_test

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/server"
)

// newStreamedPush returns a request without Content-Length.
func newStreamedPush(t *testing.T, user apitest.Client, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, user.BaseURL+"/sync/push", io.NopCloser(body))
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + user.Token}, "Content-Type": {"application/json"}}
	return request
}

func postLoginFrom(t *testing.T, client apitest.Client, forwardedFor string) apitest.Response {
	t.Helper()
	client.Header = http.Header{"X-Forwarded-For": {forwardedFor}}
	return postLogin(t, client, apitest.GenerateEmail(), apitest.Password)
}

func TestRoutingErrorsAreProblems(t *testing.T) {
	t.Parallel()
	requireProblem(t, http.StatusNotFound, "not_found", sendGet(t, sharedServer, "/unknown"))
	requireProblem(t, http.StatusMethodNotAllowed, "method_not_allowed", sendGet(t, sharedServer, "/sync/push"))
}

func TestBodyLimitIs2MiB(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	const emptyPush = `{"changes":[]}`
	body := strings.Repeat(" ", 2<<20-len(emptyPush)) + emptyPush

	requireStatus(t, http.StatusOK, sendPost(t, user, "/sync/push", []byte(body)))
	oversized := sendPost(t, user, "/sync/push", []byte(" "+body))
	requireProblem(t, http.StatusRequestEntityTooLarge, "payload_too_large", oversized)
}

func TestBodyLimitAppliesWithoutContentLength(t *testing.T) {
	t.Parallel()
	request := newStreamedPush(t, signUp(t, sharedServer), strings.NewReader(strings.Repeat(" ", 2<<20+1)))

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestBodyMustBeJSON(t *testing.T) {
	t.Parallel()
	client := sharedServer
	client.Header = http.Header{"Content-Type": {"application/xml"}}
	body := fmt.Appendf(nil, "<a><Email>%s</Email><Password>%s</Password></a>", apitest.GenerateEmail(), apitest.Password)

	requireProblem(t, http.StatusUnsupportedMediaType, "invalid_request", sendPost(t, client, "/auth/signup", body))
}

func TestInterruptedUploadGetsRetryableStatus(t *testing.T) {
	t.Parallel()
	request := newStreamedPush(t, signUp(t, sharedServer), strings.NewReader(`{"changes":[]}`))
	var encoded bytes.Buffer
	require.NoError(t, request.Write(&encoded))
	truncated, _, _ := bytes.Cut(encoded.Bytes(), []byte("]}"))
	connection, err := net.Dial("tcp", request.URL.Host)
	require.NoError(t, err)
	defer connection.Close()

	_, err = connection.Write(truncated)
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusRequestTimeout, response.StatusCode)
}

func TestAuthRateLimitIsSharedByEndpointsAndIgnoresUntrustedHeader(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.variables["AUTH_REQUESTS_PER_MINUTE"] = "2"
	client := deployment.startInstance(t)

	statusCounts := postConcurrently(t, 10, "/auth/signup", object{}, client)

	require.Equal(t, map[int]int{http.StatusBadRequest: 2, http.StatusTooManyRequests: 8}, statusCounts)
	for index, path := range []string{"/auth/login", "/auth/reset/request", "/auth/reset/confirm"} {
		client.Header = http.Header{"X-Forwarded-For": {fmt.Sprintf("192.0.2.%d", index)}}
		response := sendPost(t, client, path, object{})
		requireProblem(t, http.StatusTooManyRequests, "rate_limited", response)
		require.Equal(t, "30", response.Header.Get("Retry-After"))
	}
}

func TestAuthRateLimitUsesAddressFromTrustedProxy(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.variables["AUTH_REQUESTS_PER_MINUTE"] = "1"
	deployment.variables["TRUSTED_PROXIES"] = apitest.LoopbackHost
	client := deployment.startInstance(t)

	for _, address := range []string{"192.0.2.1", "192.0.2.2", "2001:db8::1", "2001:db8:1::1"} {
		requireStatus(t, http.StatusUnauthorized, postLoginFrom(t, client, address))
	}
	for _, address := range []string{"192.0.2.1", "192.0.2.3, 192.0.2.2", "2001:db8::2"} {
		requireStatus(t, http.StatusTooManyRequests, postLoginFrom(t, client, address))
	}
}

func TestAPIRateLimitIsPerUser(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.variables["API_REQUESTS_PER_MINUTE"] = "2"
	user := signUp(t, deployment.startInstance(t))

	statusCounts := postConcurrently(t, 10, "/auth/refresh", nil, user, logIn(t, user))

	require.Equal(t, map[int]int{http.StatusOK: 2, http.StatusTooManyRequests: 8}, statusCounts)
	requireStatus(t, http.StatusOK, sendGet(t, signUp(t, user), "/sync/pull"))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const allowedOrigin = "https://preview.test"
	deployment := newDeployment(t)
	deployment.variables["CORS_ALLOWED_ORIGINS"] = allowedOrigin
	configured := deployment.startInstance(t)
	sendPreflight := func(client apitest.Client, origin string) string {
		client.Header = http.Header{"Origin": {origin}, "Access-Control-Request-Method": {http.MethodPost}}
		return sendRequest(t, client, http.MethodOptions, "/sync/push", nil).Header.Get("Access-Control-Allow-Origin")
	}

	require.Equal(t, allowedOrigin, sendPreflight(configured, allowedOrigin))
	require.Empty(t, sendPreflight(configured, "https://other.test"))
	require.Empty(t, sendPreflight(sharedServer, allowedOrigin))
}

func TestLogHoldsNoTokenCodeEmailOrDiaryContent(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t, func(options *server.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(&output, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}))
	user.Header = http.Header{"X-Request-Id": {user.User.Email}}
	entry := apitest.NewDiaryEntry()
	pushChanges(t, user, entry, entry.WithFields(object{"grams": -1}))
	link := createShare(t, user, newTemplateShareRequest())
	requestID := sendGet(t, user, "/shares/"+link.Code).Header.Get("X-Request-Id")
	sendGet(t, user, "/unknown/"+link.Code)
	deployment.inbox.RejectNextMail()
	resetCode := deployment.requestReset(t, user)[0]
	confirmReset(t, user, resetCode)
	require.NoError(t, deployment.instances[0].stop())

	require.Contains(t, output.String(), `"requestId":"`+requestID+`","method":"GET","route":"/shares/:code","status":200`)
	require.Contains(t, output.String(), "SMTP status 451")
	require.NotRegexp(t, `[^.\d]`+resetCode, output.String())
	for _, secret := range []string{user.Token, user.User.Email, apitest.Password, link.Code, "Apple, raw"} {
		require.NotContains(t, output.String(), secret)
	}
}
