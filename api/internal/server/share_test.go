package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

func newTemplateShareRequest() object {
	product := apitest.NewProduct().WithFields(object{"deleted": true})
	recipe := apitest.NewRecipe(product)
	return apitest.NewShareRequest(apitest.NewTemplate(product, recipe), recipe, product)
}

func TestRecipientReadsSnapshotByCodeInAnyCase(t *testing.T) {
	t.Parallel()
	request := newTemplateShareRequest()
	link := createShare(t, signUp(t, sharedServer), request)

	response := sendGet(t, signUp(t, sharedServer), "/shares/"+strings.ToLower(link.Code))

	require.Equal(t, apitest.PublicURL+"/share/"+link.Code, link.URL)
	expected := object{
		"itemType": "template", "snapshot": request["snapshot"], "isOwner": false, "expiresAt": link.ExpiresAt,
	}
	requireEqualJSON(t, expected, decodeBody[object](t, http.StatusOK, response))
}

func TestOwnShareIsMarkedAsOwned(t *testing.T) {
	t.Parallel()
	owner := signUp(t, sharedServer)

	require.True(t, decodeBody[openapi.SharedItem](t, http.StatusOK, sendGet(t, owner, shareProduct(t, owner))).IsOwner)
}

func TestSnapshotDropsUnknownFields(t *testing.T) {
	t.Parallel()
	owner := signUp(t, sharedServer)
	product := apitest.NewProduct().WithFields(object{"ownerEmail": owner.User.Email})

	response := sendGet(t, owner, "/shares/"+createShare(t, owner, apitest.NewShareRequest(product)).Code)

	requireStatus(t, http.StatusOK, response)
	require.NotContains(t, string(response.Body), owner.User.Email)
}

func TestShareListIsNewestFirstWithOpenCounts(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	owner := signUp(t, deployment.startInstance(t))
	older := createShare(t, owner, apitest.NewShareRequest(apitest.NewProduct()))
	deployment.advanceClock(time.Second)
	newer := createShare(t, owner, newTemplateShareRequest())
	for range 2 {
		requireStatus(t, http.StatusOK, sendGet(t, signUp(t, owner), "/shares/"+older.Code))
	}

	requireEqualJSON(t, []object{
		{
			"code": newer.Code, "url": newer.URL, "itemType": "template", "name": "Sunday breakfast", "openCount": 0,
			"createdAt": "2026-05-02T12:00:01.000Z", "expiresAt": "2026-06-01T12:00:01.000Z",
		},
		{
			"code": older.Code, "url": older.URL, "itemType": "product", "name": "Crème fraîche", "openCount": 2,
			"createdAt": "2026-05-02T12:00:00.000Z", "expiresAt": "2026-06-01T12:00:00.000Z",
		},
	}, listShares(t, owner))
}

func TestRevokedShareIsUnavailable(t *testing.T) {
	t.Parallel()
	owner := signUp(t, sharedServer)
	sharePath := shareProduct(t, owner)

	for range 2 {
		requireStatus(t, http.StatusNoContent, sendDelete(t, owner, sharePath))
	}

	requireProblem(t, http.StatusGone, "share_unavailable", sendGet(t, owner, sharePath))
	require.Empty(t, listShares(t, owner))
}

func TestShareExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	owner := signUp(t, deployment.startInstance(t))
	sharePath := shareProduct(t, owner)
	deployment.advanceClock(30*day - time.Millisecond)
	requireStatus(t, http.StatusOK, sendGet(t, owner, sharePath))

	deployment.advanceClock(time.Millisecond)

	requireProblem(t, http.StatusGone, "share_unavailable", sendGet(t, owner, sharePath))
	require.Empty(t, listShares(t, owner))
}

func TestUnknownShareCodeIsUnavailable(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	for _, code := range []string{"AAAAAAAAAA", "short", "%00", "%FF"} {
		requireProblem(t, http.StatusGone, "share_unavailable", sendGet(t, user, "/shares/"+code))
		requireProblem(t, http.StatusNotFound, "not_found", sendDelete(t, user, "/shares/"+code))
	}
}

func TestInvalidSnapshotIsRefused(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	product := apitest.NewProduct()
	recipe := apitest.NewRecipe(product)
	template := apitest.NewTemplate(product, recipe)
	incompleteItems := object{"items": []object{{"id": "1", "itemType": "product", "grams": 1}}}

	for name, body := range map[string]object{
		"missing snapshot":      {"itemType": "product"},
		"item of other type":    {"itemType": "recipe", "snapshot": apitest.NewShareRequest(product)["snapshot"]},
		"value out of range":    apitest.NewShareRequest(product.WithFields(object{"kcal100": 901})),
		"missing field":         apitest.NewShareRequest(product.WithoutFields("fat100")),
		"NUL in text":           apitest.NewShareRequest(product.WithFields(object{"brand": "\x00"})),
		"duplicate id":          apitest.NewShareRequest(product, product),
		"unresolved ingredient": apitest.NewShareRequest(recipe),
		"unresolved item":       apitest.NewShareRequest(template, product),
		"item without itemId":   apitest.NewShareRequest(template.WithFields(incompleteItems)),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			requireProblem(t, http.StatusBadRequest, "invalid_snapshot", sendPost(t, user, "/shares", body))
		})
	}
}

func TestSnapshotLimitIs512KiB(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	request := apitest.NewShareRequest(apitest.NewProduct())
	snapshot := request["snapshot"].(object)
	snapshot["padding"] = ""
	padding := strings.Repeat("a", 512<<10-len(marshalJSON(t, snapshot)))

	snapshot["padding"] = padding
	requireStatus(t, http.StatusCreated, sendPost(t, user, "/shares", request))
	snapshot["padding"] = padding + "a"
	requireProblem(t, http.StatusRequestEntityTooLarge, "payload_too_large", sendPost(t, user, "/shares", request))
}

func TestActiveShareLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	request := apitest.NewShareRequest(apitest.NewProduct())

	statusCounts := postConcurrently(t, 210, "/shares", request, user)

	require.Equal(t, map[int]int{http.StatusCreated: 200, http.StatusConflict: 10}, statusCounts)
	requireProblem(t, http.StatusConflict, "share_limit_reached", sendPost(t, user, "/shares", request))
	requireStatus(t, http.StatusNoContent, sendDelete(t, user, "/shares/"+listShares(t, user)[0].Code))
	requireStatus(t, http.StatusCreated, sendPost(t, user, "/shares", request))
}

func TestSharePageLinksToAppAndShowsNothingOfItem(t *testing.T) {
	t.Parallel()
	link := createShare(t, signUp(t, sharedServer), newTemplateShareRequest())

	page := string(sendGet(t, sharedServer, "/share/"+link.Code).Body)

	require.Contains(t, page, `href="dayplate://share/`+link.Code+`"`)
	pageOfUnknownCode := string(sendGet(t, sharedServer, "/share/AAAAAAAAAA").Body)
	require.Equal(t, pageOfUnknownCode, strings.ReplaceAll(page, link.Code, "AAAAAAAAAA"))
}

func TestSharePageDoesNotRenderMalformedCode(t *testing.T) {
	t.Parallel()
	page := string(sendGet(t, sharedServer, "/share/%3Cmarquee%3E").Body)

	require.Contains(t, page, "This link looks incomplete")
	require.NotContains(t, strings.ToLower(page), "marquee")
}

func TestAssociationFilesAreAbsentByDefault(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"} {
		requireProblem(t, http.StatusNotFound, "not_found", sendGet(t, sharedServer, path))
	}
}

func TestAssociationFilesNameConfiguredApps(t *testing.T) {
	t.Parallel()
	fingerprint := "AB" + strings.Repeat(":0F", 31)
	deployment := newDeployment(t)
	deployment.variables["APPLE_APP_ID"] = "ABCDE12345.app.dayplate"
	deployment.variables["ANDROID_PACKAGE_NAME"] = "app.dayplate"
	deployment.variables["ANDROID_CERT_FINGERPRINTS"] = strings.ToLower(fingerprint)
	client := deployment.startInstance(t)

	require.JSONEq(t,
		`{"applinks": {"details": [{"appIDs": ["ABCDE12345.app.dayplate"], "components": [{"/": "/share/*"}]}]}}`,
		string(sendGet(t, client, "/.well-known/apple-app-site-association").Body))
	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {
			"namespace": "android_app", "package_name": "app.dayplate", "sha256_cert_fingerprints": ["`+fingerprint+`"]
		}
	}]`, string(sendGet(t, client, "/.well-known/assetlinks.json").Body))
}
