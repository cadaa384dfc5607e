package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

const newPassword = "a new password"

// requestReset waits for the mail job and returns all codes that the user has received.
func (d *deployment) requestReset(t *testing.T, user apitest.Client) []string {
	t.Helper()
	requireStatus(t, http.StatusNoContent, sendPost(t, user, "/auth/reset/request", object{"email": user.User.Email}))
	d.waitForJobs(t)
	return d.inbox.ListCodes(user.User.Email)
}

// startReset returns a new deployment, its only user and the code that was mailed to that user.
func startReset(t *testing.T) (*deployment, apitest.Client, string) {
	t.Helper()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t))
	codes := deployment.requestReset(t, user)
	require.Len(t, codes, 1)
	return deployment, user, codes[0]
}

func newConfirmation(user apitest.Client, code string) openapi.PasswordResetConfirmation {
	return openapi.PasswordResetConfirmation{Email: user.User.Email, Code: code, Password: newPassword}
}

func confirmReset(t *testing.T, user apitest.Client, code string) apitest.Response {
	t.Helper()
	return sendPost(t, user, "/auth/reset/confirm", newConfirmation(user, code))
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestResetReplacesPasswordAndRevokesOlderSessions(t *testing.T) {
	t.Parallel()
	_, user, code := startReset(t)
	socket := openSocket(t, user)

	newSession := user
	newSession.Token = decodeBody[openapi.AuthResponse](t, http.StatusOK, confirmReset(t, user, code)).Token

	requireStatus(t, http.StatusOK, sendGet(t, newSession, "/sync/pull"))
	requireProblem(t, http.StatusUnauthorized, "unauthorized", sendGet(t, user, "/sync/pull"))
	requireCloseCode(t, closeCodeUnauthorized, socket)
	requireStatus(t, http.StatusUnauthorized, postLogin(t, user, user.User.Email, apitest.Password))
	requireStatus(t, http.StatusOK, postLogin(t, user, user.User.Email, newPassword))
}

func TestResetClearsFailedLogins(t *testing.T) {
	t.Parallel()
	_, user, code := startReset(t)
	failLogins(t, user, 10)

	requireStatus(t, http.StatusOK, confirmReset(t, user, code))

	requireStatus(t, http.StatusOK, postLogin(t, user, user.User.Email, newPassword))
}

func TestResetCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	deployment, user, code := startReset(t)

	statusCounts := postConcurrently(t, 10, "/auth/reset/confirm", newConfirmation(user, code),
		user, deployment.startInstance(t))

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, statusCounts)
}

func TestResetCodeAllowsExactly5ConcurrentAttempts(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	first, second := deployment.startInstance(t), deployment.startInstance(t)

	for failureCount, expectedStatus := range map[int]int{
		4: http.StatusOK, 5: http.StatusBadRequest, 40: http.StatusBadRequest,
	} {
		user := signUp(t, first)
		code := deployment.requestReset(t, user)[0]
		incorrect := newConfirmation(user, getIncorrectCode(code))

		statusCounts := postConcurrently(t, failureCount, "/auth/reset/confirm", incorrect, first, second)

		require.Equal(t, map[int]int{http.StatusBadRequest: failureCount}, statusCounts)
		requireStatus(t, expectedStatus, confirmReset(t, user, code))
	}
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	deployment, firstUser, firstCode := startReset(t)
	deployment.advanceClock(time.Second)
	secondUser := signUp(t, firstUser)
	secondCode := deployment.requestReset(t, secondUser)[0]

	deployment.advanceClock(15*time.Minute - time.Second)

	requireProblem(t, http.StatusBadRequest, "reset_code_invalid", confirmReset(t, firstUser, firstCode))
	requireStatus(t, http.StatusOK, confirmReset(t, secondUser, secondCode))
}

func TestNewResetCodeVoidsPreviousOne(t *testing.T) {
	t.Parallel()
	deployment, user, _ := startReset(t)
	deployment.advanceClock(time.Minute)
	codes := deployment.requestReset(t, user)

	requireProblem(t, http.StatusBadRequest, "reset_code_invalid", confirmReset(t, user, codes[0]))
	requireStatus(t, http.StatusOK, confirmReset(t, user, codes[1]))
}

func TestInvalidNewPasswordDoesNotConsumeResetCode(t *testing.T) {
	t.Parallel()
	_, user, code := startReset(t)
	confirmation := newConfirmation(user, code)
	confirmation.Password = "short"

	for range 5 {
		requireProblem(t, http.StatusBadRequest, "invalid_password", sendPost(t, user, "/auth/reset/confirm", confirmation))
	}

	requireStatus(t, http.StatusOK, confirmReset(t, user, code))
}

func TestResetCodeIsInvalidForAnotherUser(t *testing.T) {
	t.Parallel()
	deployment, user, code := startReset(t)
	otherUser := signUp(t, user)
	deployment.requestReset(t, otherUser)

	requireProblem(t, http.StatusBadRequest, "reset_code_invalid", confirmReset(t, otherUser, code))
}

func TestResetDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	deployment, user, code := startReset(t)
	unknownUser := user
	unknownUser.User.Email = apitest.GenerateEmail()
	incorrectCode := getIncorrectCode(code)

	require.Empty(t, deployment.requestReset(t, unknownUser))
	require.Equal(t, confirmReset(t, user, incorrectCode).Body, confirmReset(t, unknownUser, incorrectCode).Body)
}

func TestResetMailLimitsHoldUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user, second := signUp(t, deployment.startInstance(t)), deployment.startInstance(t)

	for _, expectedMailCount := range []int{1, 2, 3, 4, 5, 5} {
		statusCounts := postConcurrently(t, 8, "/auth/reset/request", object{"email": user.User.Email}, user, second)
		require.Equal(t, map[int]int{http.StatusNoContent: 8}, statusCounts)
		deployment.waitForJobs(t)
		require.Len(t, deployment.inbox.ListCodes(user.User.Email), expectedMailCount)
		deployment.advanceClock(time.Minute)
	}

	deployment.advanceClock(day)
	require.Len(t, deployment.requestReset(t, user), 6)
}

func TestResetMailIsRetriedAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t))
	deployment.inbox.RejectNextMail()

	codes := deployment.requestReset(t, user)

	require.Len(t, codes, 1)
	requireStatus(t, http.StatusOK, confirmReset(t, user, codes[0]))
}
