package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

// Each input gets a new account; in a reused one most changes would be superseded before they reach an INSERT.
func requirePushCausesNoServerError(t *testing.T, body []byte) {
	t.Helper()
	user := signUp(t, sharedServer)
	require.Less(t, sendPost(t, user, "/sync/push", body).Status, http.StatusInternalServerError)
	requireStatus(t, http.StatusOK, sendGet(t, user, "/sync/pull"))
}

func FuzzPushBody(f *testing.F) {
	for _, change := range apitest.NewChangeOfEachType() {
		f.Add(marshalJSON(f, object{"changes": []apitest.Change{change}}))
	}
	f.Add([]byte(`{"changes":[{"type":"product","record":{"id":"\u0000\ud800","kcal100":1e999}},null]}`))
	f.Fuzz(requirePushCausesNoServerError)
}

func FuzzShareBody(f *testing.F) {
	user := signUp(f, sharedServer)
	product := apitest.NewProduct()
	f.Add(marshalJSON(f, apitest.NewShareRequest(product.WithFields(object{"brand": "\x01\u2028"}))))
	f.Add(marshalJSON(f, apitest.NewShareRequest(apitest.NewRecipe(product), product)))
	f.Add(marshalJSON(f, newTemplateShareRequest()))
	f.Fuzz(func(t *testing.T, body []byte) {
		response := sendPost(t, user, "/shares", body)
		require.Less(t, response.Status, http.StatusInternalServerError)
		if response.Status == http.StatusCreated {
			sharePath := "/shares/" + decodeBody[openapi.ShareLink](t, http.StatusCreated, response).Code
			requireStatus(t, http.StatusOK, sendGet(t, user, sharePath))
			requireStatus(t, http.StatusNoContent, sendDelete(t, user, sharePath))
		}
	})
}
