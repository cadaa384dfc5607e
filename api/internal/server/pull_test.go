package server_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dayplate/api/internal/apitest"
)

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	entry := apitest.NewDiaryEntry()
	require.NoError(t, user.PushChanges(entry, apitest.NewWaterEntry()))
	cursor := pullChanges(t, user, "").Cursor
	tombstone := entry.WithFields(object{"updatedAt": apitest.LaterTimestamp, "deleted": true})
	require.NoError(t, user.PushChanges(tombstone))

	page := pullChanges(t, user, cursor)

	requireEqualJSON(t, []apitest.Change{tombstone}, page.Changes)
	require.Equal(t, apitest.Page{Changes: []apitest.Change{}, Cursor: page.Cursor}, pullChanges(t, user, page.Cursor))
}

func TestPullPaginatesAcrossRecordTypes(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	page := pullChanges(t, user, "")
	changes := apitest.NewChangeOfEachType()
	require.NoError(t, user.PushChanges(changes...))

	for pageIndex, expected := range slices.Collect(slices.Chunk(changes, 3)) {
		page = decodeBody[apitest.Page](t, http.StatusOK, sendGet(t, user, apitest.FormatPullPath(page.Cursor)+"&limit=3"))
		requireEqualJSON(t, expected, page.Changes)
		require.Equal(t, pageIndex < 2, page.HasMore)
	}
}

func TestPullPageHoldsAtMost2000Records(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	for batch := range slices.Chunk(apitest.BuildChanges(2001, apitest.NewWaterEntry), 500) {
		require.NoError(t, user.PushChanges(batch...))
	}

	page := pullChanges(t, user, "")

	require.Len(t, page.Changes, 2000)
	require.True(t, page.HasMore)
	require.Len(t, pullChanges(t, user, page.Cursor).Changes, 1)
}

func TestPullContinuesAcrossVersionsWithoutRecords(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	entry := apitest.NewWaterEntry()
	for index := range 17 {
		entry = entry.WithFields(object{"updatedAt": fmt.Sprintf("2026-05-02T08:00:00.%03dZ", index)})
		// The rejected changes use up versions too.
		pushChanges(t, user, append(make([]any, 499), entry)...)
	}

	merged, err := user.PullChanges("")

	require.NoError(t, err)
	requireEqualJSON(t, []apitest.Change{entry}, merged.Changes)
}

func TestPullPageHoldsAbout4MiB(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	recipes := apitest.BuildChanges(110, func() apitest.Change {
		return apitest.NewRecipe(apitest.NewProduct()).WithFields(object{"notes": strings.Repeat("🥑", 10000)})
	})
	for batch := range slices.Chunk(recipes, 40) {
		require.NoError(t, user.PushChanges(batch...))
	}

	response := sendGet(t, user, "/sync/pull")

	page := decodeBody[apitest.Page](t, http.StatusOK, response)
	require.InEpsilon(t, 4<<20, len(response.Body), 0.02)
	require.True(t, page.HasMore)
	require.Len(t, pullChanges(t, user, page.Cursor).Changes, len(recipes)-len(page.Changes))
}

func TestPullRejectsInvalidLimit(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	for _, limit := range []string{"0", "-1", "2001", "ten"} {
		requireProblem(t, http.StatusBadRequest, "invalid_request", sendGet(t, user, "/sync/pull?limit="+limit))
	}
}

func TestPullRejectsMalformedCursorAndCursorAheadOfVersion(t *testing.T) {
	t.Parallel()
	user, userWithHigherVersion := signUp(t, sharedServer), signUp(t, sharedServer)
	require.NoError(t, userWithHigherVersion.PushChanges(apitest.NewWaterEntry()))

	for _, cursor := range []string{"0", "\x00.0", pullChanges(t, userWithHigherVersion, "").Cursor} {
		requireProblem(t, http.StatusConflict, "cursor_invalid", sendGet(t, user, apitest.FormatPullPath(cursor)))
	}
}

func TestPullsDuringConcurrentPushesConvergeOnLastWrites(t *testing.T) {
	t.Parallel()
	const pushCount = 120
	user := signUp(t, sharedServer)
	contended := apitest.NewWaterEntry()
	pushErrors := make(chan error, 1)
	go func() {
		var group errgroup.Group
		group.SetLimit(4)
		for index := range pushCount {
			edit := contended.WithFields(object{"ml": index + 1, "updatedAt": fmt.Sprintf("2026-05-02T08:00:00.%03dZ", index)})
			body := object{"changes": []apitest.Change{apitest.NewDiaryEntry(), edit}}
			group.Go(func() error { return user.CallAPI(http.MethodPost, "/sync/push", body, nil) })
		}
		pushErrors <- group.Wait()
	}()

	recordsByID := map[any]object{}
	var page apitest.Page
	for isLastPull := false; !isLastPull; {
		isLastPull = len(pushErrors) > 0
		page = pullChanges(t, user, page.Cursor)
		for _, change := range page.Changes {
			recordsByID[change.Record["id"]] = change.Record
		}
	}

	require.NoError(t, <-pushErrors)
	require.Len(t, recordsByID, pushCount+1)
	require.EqualValues(t, pushCount, recordsByID[contended.Record["id"]]["ml"])
}
