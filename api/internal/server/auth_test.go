package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

const incorrectPassword = "incorrect password"

func postSignup(t *testing.T, email, password string) apitest.Response {
	t.Helper()
	return sendPost(t, sharedServer, "/auth/signup", openapi.Credentials{Email: email, Password: password})
}

func postLogin(t *testing.T, client apitest.Client, email, password string) apitest.Response {
	t.Helper()
	return sendPost(t, client, "/auth/login", openapi.Credentials{Email: email, Password: password})
}

func failLogins(t *testing.T, user apitest.Client, count int) {
	t.Helper()
	for range count {
		requireStatus(t, http.StatusUnauthorized, postLogin(t, user, user.User.Email, incorrectPassword))
	}
}

func TestNewAccountHoldsNoData(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)

	require.Empty(t, pullChanges(t, user, "").Changes)
	require.Empty(t, listShares(t, user))
}

func TestEmailIsTrimmedAndComparedWithoutCase(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	typedEmail := " " + strings.ToUpper(user.User.Email) + "\u00a0"

	login := decodeBody[openapi.AuthResponse](t, http.StatusOK, postLogin(t, sharedServer, typedEmail, apitest.Password))

	require.Equal(t, user.User, login.User)
	requireProblem(t, http.StatusConflict, "email_taken", postSignup(t, typedEmail, apitest.Password))
}

func TestSignupRejectsInvalidEmail(t *testing.T) {
	t.Parallel()
	for _, email := range []string{
		"", "name", "name@", "a@example.test, b@example.test", "Name <a@example.test>", "a\x00@example.test",
		"a@example.test\r\nBcc: b@example.test", strings.Repeat("a", 242) + "@example.test",
	} {
		requireProblem(t, http.StatusBadRequest, "invalid_email", postSignup(t, email, apitest.Password))
	}
}

func TestPasswordLimitsAre8CharactersAnd72Bytes(t *testing.T) {
	t.Parallel()
	for _, password := range []string{"", strings.Repeat("é", 7), strings.Repeat("é", 36) + "a"} {
		requireProblem(t, http.StatusBadRequest, "invalid_password", postSignup(t, apitest.GenerateEmail(), password))
	}
	for _, password := range []string{"12345678", strings.Repeat("é", 36)} {
		requireStatus(t, http.StatusCreated, postSignup(t, apitest.GenerateEmail(), password))
	}
}

func TestLoginComparesBytesAfterBcryptLimit(t *testing.T) {
	t.Parallel()
	email, password := apitest.GenerateEmail(), strings.Repeat("a", 72)
	requireStatus(t, http.StatusCreated, postSignup(t, email, password))

	requireProblem(t, http.StatusUnauthorized, "invalid_credentials", postLogin(t, sharedServer, email, password+"b"))
}

func TestLoginAcceptsDecomposedAccents(t *testing.T) {
	t.Parallel()
	email := apitest.GenerateEmail()
	requireStatus(t, http.StatusCreated, postSignup(t, email, "caf\u00e9 au lait"))

	requireStatus(t, http.StatusOK, postLogin(t, sharedServer, email, "cafe\u0301 au lait"))
}

func TestConcurrentSignupsCreateOneAccount(t *testing.T) {
	t.Parallel()
	credentials := openapi.Credentials{Email: apitest.GenerateEmail(), Password: apitest.Password}

	statusCounts := postConcurrently(t, 10, "/auth/signup", credentials, sharedServer)

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statusCounts)
}

func TestLoginFailureDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	known := postLogin(t, sharedServer, signUp(t, sharedServer).User.Email, incorrectPassword)
	unknown := postLogin(t, sharedServer, apitest.GenerateEmail(), incorrectPassword)

	requireProblem(t, http.StatusUnauthorized, "invalid_credentials", known)
	require.Equal(t, known.Body, unknown.Body)
}

func TestFailedLoginLimitHoldsAcrossConcurrentInstances(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	first, second := deployment.startInstance(t), deployment.startInstance(t)

	for _, email := range []string{signUp(t, first).User.Email, apitest.GenerateEmail()} {
		credentials := openapi.Credentials{Email: email, Password: incorrectPassword}
		statusCounts := postConcurrently(t, 30, "/auth/login", credentials, first, second)
		require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, statusCounts)
	}
}

func TestFailedLoginLimitEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t))
	failLogins(t, user, 10)

	deployment.advanceClock(14 * time.Minute)
	throttled := postLogin(t, user, user.User.Email, apitest.Password)
	requireProblem(t, http.StatusTooManyRequests, "rate_limited", throttled)
	require.Equal(t, "60", throttled.Header.Get("Retry-After"))

	deployment.advanceClock(time.Minute)
	requireStatus(t, http.StatusOK, postLogin(t, user, user.User.Email, apitest.Password))
}

func TestSuccessfulLoginsDoNotChangeFailureCount(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	failLogins(t, user, 9)
	for range 3 {
		logIn(t, user)
	}
	failLogins(t, user, 1)

	requireStatus(t, http.StatusTooManyRequests, postLogin(t, user, user.User.Email, incorrectPassword))
}

func TestRefreshExtendsSessionBeyondFirstToken(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t))
	deployment.advanceClock(89 * day)
	refreshed := user
	refreshed.Token = decodeBody[openapi.AuthResponse](t, http.StatusOK, sendPost(t, user, "/auth/refresh", nil)).Token
	requireStatus(t, http.StatusOK, sendGet(t, user, "/sync/pull"))

	deployment.advanceClock(day)

	requireProblem(t, http.StatusUnauthorized, "unauthorized", sendGet(t, user, "/sync/pull"))
	requireStatus(t, http.StatusOK, sendGet(t, refreshed, "/sync/pull"))
}

func TestLogoutRevokesAllTokensOfOneSession(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	otherDevice, refreshed := logIn(t, user), user
	refreshed.Token = decodeBody[openapi.AuthResponse](t, http.StatusOK, sendPost(t, user, "/auth/refresh", nil)).Token

	requireStatus(t, http.StatusNoContent, sendPost(t, user, "/auth/logout", nil))

	requireProblem(t, http.StatusUnauthorized, "unauthorized", sendGet(t, user, "/sync/pull"))
	requireProblem(t, http.StatusUnauthorized, "unauthorized", sendPost(t, refreshed, "/auth/refresh", nil))
	requireStatus(t, http.StatusOK, sendGet(t, otherDevice, "/sync/pull"))
}

func TestPrivateEndpointsRequireValidToken(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, claims)
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(strings.Repeat("k", 32)))
	require.NoError(t, err)

	for _, endpoint := range []string{
		"POST /auth/refresh", "POST /auth/logout", "DELETE /account", "POST /sync/push", "GET /sync/pull",
		"POST /shares", "GET /shares", "GET /shares/AAAAAAAAAA", "DELETE /shares/AAAAAAAAAA",
	} {
		method, path, _ := strings.Cut(endpoint, " ")
		for _, token := range []string{"", "malformed", unsignedToken, foreignToken} {
			user.Token = token
			requireProblem(t, http.StatusUnauthorized, "unauthorized", sendRequest(t, user, method, path, nil))
		}
	}
}
