package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dayplate/api/internal/apitest"
)

func TestUsersWithEqualRecordIDsKeepSeparateRecords(t *testing.T) {
	t.Parallel()
	owner, otherUser := signUp(t, sharedServer), signUp(t, sharedServer)
	changes := apitest.NewChangeOfEachType()
	require.NoError(t, owner.PushChanges(changes...))

	var expected []apitest.Change
	for _, change := range changes {
		tombstone := change.WithFields(object{"updatedAt": apitest.LaterTimestamp, "deleted": true})
		require.NoError(t, otherUser.PushChanges(change, tombstone.WithFields(object{"ownerId": owner.User.ID})))
		expected = append(expected, tombstone)
	}

	requireEqualJSON(t, changes, pullChanges(t, owner, "").Changes)
	requireEqualJSON(t, expected, pullChanges(t, otherUser, "").Changes)
}

func TestRejectedChangeDoesNotReturnAnotherUsersRecord(t *testing.T) {
	t.Parallel()
	owner, otherUser := signUp(t, sharedServer), signUp(t, sharedServer)
	for _, change := range apitest.NewChangeOfEachType() {
		require.NoError(t, owner.PushChanges(change))

		result := pushChanges(t, otherUser, change.WithoutFields("updatedAt"))[0]

		require.Equal(t, "rejected", result.Status)
		require.Nil(t, result.Record)
	}
}

func TestOnlyOwnerListsAndRevokesShare(t *testing.T) {
	t.Parallel()
	owner, otherUser := signUp(t, sharedServer), signUp(t, sharedServer)
	sharePath := shareProduct(t, owner)

	require.Empty(t, listShares(t, otherUser))
	requireProblem(t, http.StatusNotFound, "not_found", sendDelete(t, otherUser, sharePath))
	require.Len(t, listShares(t, owner), 1)
}

func TestSocketReceivesNoEventsOfAnotherUser(t *testing.T) {
	t.Parallel()
	user, otherUser := signUp(t, sharedServer), signUp(t, sharedServer)
	socket := openSocket(t, user)

	require.NoError(t, otherUser.PushChanges(apitest.NewChangeOfEachType()...))
	requireStatus(t, http.StatusNoContent, sendDelete(t, otherUser, "/account"))

	requirePushNotifies(t, user, socket)
}

func TestAccountDeletionKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	user, otherUser := signUp(t, sharedServer), signUp(t, sharedServer)
	changes := apitest.NewChangeOfEachType()
	require.NoError(t, user.PushChanges(changes...))
	require.NoError(t, otherUser.PushChanges(changes...))
	shareProduct(t, otherUser)

	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/account"))

	requireEqualJSON(t, changes, pullChanges(t, otherUser, "").Changes)
	require.Len(t, listShares(t, otherUser), 1)
}

func TestAccountDeletionKeepsOnlyUserID(t *testing.T) {
	t.Parallel()
	deployment, user, _ := startReset(t)
	require.NoError(t, user.PushChanges(apitest.NewChangeOfEachType()...))
	shareProduct(t, user)
	failLogins(t, user, 1)
	require.Len(t, deployment.countRows(t), 14)

	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/account"))

	require.Equal(t, map[string]int{"deleted_accounts": 1}, deployment.countRows(t))
}

func TestOtherDevicesGetAccountDeletedAfterEmailIsReused(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	otherDevice := logIn(t, user)

	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/account"))
	requireStatus(t, http.StatusCreated, postSignup(t, user.User.Email, apitest.Password))

	requireProblem(t, http.StatusUnauthorized, "account_deleted", sendGet(t, otherDevice, "/sync/pull"))
}

func TestPushesDuringAccountDeletionGetAccountDeleted(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			for {
				if err := user.PushChanges(apitest.NewWaterEntry()); err != nil {
					return err
				}
			}
		})
	}
	waitUntil(t, func() bool { return len(pullChanges(t, user, "").Changes) > 0 })

	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/account"))

	require.ErrorContains(t, group.Wait(), "account_deleted")
}
