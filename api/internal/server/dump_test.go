package server_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

// dumpResponses holds what the server that wrote the dump returned for its only account.
type dumpResponses struct {
	User       openapi.User `json:"user"`
	Pull       apitest.Page `json:"pull"`
	ShareCode  string       `json:"shareCode"`
	SharedItem object       `json:"sharedItem"`
}

// The dump is the output of `pg_dump --inserts --no-owner --no-privileges` at migration 3, without comments and psql
// meta-commands. Never regenerate it: it stands for the databases that later migrations must upgrade.
func TestVersion1DumpOpensThroughMigrations(t *testing.T) {
	t.Parallel()
	dump, err := os.ReadFile("testdata/dump-v1.sql")
	require.NoError(t, err)
	expectedJSON, err := os.ReadFile("testdata/dump-v1.responses.json")
	require.NoError(t, err)
	var expected dumpResponses
	require.NoError(t, json.Unmarshal(expectedJSON, &expected))
	deployment := newDeployment(t)
	require.NoError(t, apitest.ExecuteSQL(t.Context(), deployment.storage.DatabaseURL, string(dump)))

	user := logIn(t, switchInstance(apitest.Client{User: expected.User}, deployment.startInstance(t)))

	require.Equal(t, expected.User, user.User)
	require.Equal(t, expected.Pull, pullChanges(t, user, ""))
	shareResponse := sendGet(t, user, "/shares/"+expected.ShareCode)
	require.Equal(t, expected.SharedItem, decodeBody[object](t, http.StatusOK, shareResponse))
	entry := apitest.NewDiaryEntry()
	require.NoError(t, user.PushChanges(entry))
	requireEqualJSON(t, []apitest.Change{entry}, pullChanges(t, user, expected.Pull.Cursor).Changes)
}
