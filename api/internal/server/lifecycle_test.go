package server_test

import (
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/database"
	"dayplate/api/internal/server"
)

func TestConcurrentStartsMigrateOneDatabase(t *testing.T) {
	t.Parallel()
	settings, err := newDeployment(t).loadConfig()
	require.NoError(t, err)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			db, err := database.Open(t.Context(), settings.Database, 1)
			if err != nil {
				return err
			}
			return database.Close(db)
		})
	}

	require.NoError(t, group.Wait())
}

func TestShutdownClosesSocketsWithGoingAway(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	socket := openSocket(t, signUp(t, deployment.startInstance(t)))

	require.NoError(t, deployment.instances[0].stop())

	requireCloseCode(t, websocket.CloseGoingAway, socket)
}

func TestShutdownCompletesActivePush(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	user := signUp(t, deployment.startInstance(t))
	bodyReader, bodyWriter := io.Pipe()
	request := newStreamedPush(t, user, bodyReader)
	// With this header the first write blocks until the handler reads the body.
	request.Header.Set("Expect", "100-continue")
	var response *http.Response
	var group errgroup.Group
	group.Go(func() (err error) {
		response, err = http.DefaultClient.Do(request)
		return err
	})
	_, err := bodyWriter.Write([]byte(" "))
	require.NoError(t, err)

	group.Go(deployment.instances[0].stop)
	waitUntil(t, func() bool { return user.CallAPI(http.MethodGet, "/healthz", nil, nil) != nil })
	_, err = bodyWriter.Write(marshalJSON(t, object{"changes": []apitest.Change{apitest.NewWaterEntry()}}))
	require.NoError(t, err)
	require.NoError(t, bodyWriter.Close())

	require.NoError(t, group.Wait())
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Equal(t, 1, deployment.countRows(t)["water_entries"])
}

func TestPurgeJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	client := deployment.startInstance(t)
	createExpiringRows := func() {
		user := signUp(t, client)
		shareProduct(t, user)
		failLogins(t, user, 1)
		deployment.requestReset(t, user)
		requireStatus(t, http.StatusNoContent, sendDelete(t, signUp(t, client), "/account"))
	}
	createExpiringRows()
	deployment.advanceClock(90 * day)
	createExpiringRows()

	deployment.startInstance(t, func(options *server.Options) { options.PurgeSchedule = "@every 1s" })

	expected := map[string]int{
		"users": 2, "sessions": 1, "shares": 1, "login_throttles": 1, "password_resets": 1, "deleted_accounts": 1,
	}
	waitUntil(t, func() bool { return maps.Equal(expected, deployment.countRows(t)) })
}

func TestResetEpochInvalidatesCursorsSessionsCodesAndShares(t *testing.T) {
	t.Parallel()
	deployment, user, resetCode := startReset(t)
	require.NoError(t, user.PushChanges(apitest.NewChangeOfEachType()...))
	page, sharePath := pullChanges(t, user, ""), shareProduct(t, user)
	settings, err := deployment.loadConfig()
	require.NoError(t, err)

	require.NoError(t, server.ResetEpoch(t.Context(), settings))

	requireProblem(t, http.StatusUnauthorized, "unauthorized", sendGet(t, user, "/sync/pull"))
	requireProblem(t, http.StatusBadRequest, "reset_code_invalid", confirmReset(t, user, resetCode))
	user = logIn(t, user)
	requireProblem(t, http.StatusConflict, "cursor_invalid", sendGet(t, user, apitest.FormatPullPath(page.Cursor)))
	requireProblem(t, http.StatusGone, "share_unavailable", sendGet(t, user, sharePath))
	require.Equal(t, page.Changes, pullChanges(t, user, "").Changes)
}
