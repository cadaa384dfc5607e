package server_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dayplate/api/internal/apitest"
	"dayplate/api/internal/openapi"
)

const day = 24 * time.Hour

type object = apitest.Object

type pushResult struct {
	Status  string
	Record  object
	Problem *openapi.Problem
}

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// sendRequest also asserts that the response conforms to openapi.yaml.
func sendRequest(t testing.TB, client apitest.Client, method, path string, body any) apitest.Response {
	t.Helper()
	response, err := client.SendRequest(method, path, body)
	require.NoError(t, err)
	router, err := getSpecRouter()
	require.NoError(t, err)
	if route, _, err := router.FindRoute(response.Request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
			Status:                 response.Status,
			Header:                 response.Header,
			Options: &openapi3filter.Options{
				IncludeResponseStatus: true,
				ExcludeResponseBody:   route.Operation.OperationID == "getSharePage",
			},
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
	}
	return response
}

func sendGet(t testing.TB, client apitest.Client, path string) apitest.Response {
	t.Helper()
	return sendRequest(t, client, http.MethodGet, path, nil)
}

func sendPost(t testing.TB, client apitest.Client, path string, body any) apitest.Response {
	t.Helper()
	return sendRequest(t, client, http.MethodPost, path, body)
}

func sendDelete(t testing.TB, client apitest.Client, path string) apitest.Response {
	t.Helper()
	return sendRequest(t, client, http.MethodDelete, path, nil)
}

// postConcurrently sends requestCount requests at once, spread over clients, and returns the count of each status.
func postConcurrently(t *testing.T, requestCount int, path string, body any, clients ...apitest.Client) map[int]int {
	t.Helper()
	responses := make([]apitest.Response, requestCount)
	var group errgroup.Group
	for index := range responses {
		group.Go(func() (err error) {
			responses[index], err = clients[index%len(clients)].SendRequest(http.MethodPost, path, body)
			return err
		})
	}
	require.NoError(t, group.Wait())
	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.Status]++
	}
	return statusCounts
}

func requireStatus(t testing.TB, expectedStatus int, response apitest.Response) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %.500s", response.Body)
}

func decodeBody[T any](t testing.TB, expectedStatus int, response apitest.Response) T {
	t.Helper()
	requireStatus(t, expectedStatus, response)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func requireProblem(t *testing.T, expectedStatus int, expectedCode openapi.ProblemCode, response apitest.Response) {
	t.Helper()
	body := decodeBody[openapi.Problem](t, expectedStatus, response)
	require.Equal(t, expectedCode, body.Code)
	require.Equal(t, expectedStatus, body.Status)
	require.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
}

func requireEqualJSON(t *testing.T, expected, actual any) {
	t.Helper()
	require.JSONEq(t, string(marshalJSON(t, expected)), string(marshalJSON(t, actual)))
}

func marshalJSON(t testing.TB, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.NoError(t, apitest.RetryUntilSuccess(func() error {
		if !condition() {
			return errors.New("condition was false until the timeout")
		}
		return nil
	}))
}

func signUp(t testing.TB, anonymous apitest.Client) apitest.Client {
	t.Helper()
	client, err := anonymous.SignUp()
	require.NoError(t, err)
	return client
}

func logIn(t *testing.T, user apitest.Client) apitest.Client {
	t.Helper()
	client, err := user.LogIn()
	require.NoError(t, err)
	return client
}

// switchInstance returns user's session as a client of the instance that target calls.
func switchInstance(user, target apitest.Client) apitest.Client {
	user.BaseURL = target.BaseURL
	return user
}

func pushChanges(t *testing.T, user apitest.Client, changes ...any) []pushResult {
	t.Helper()
	response := sendPost(t, user, "/sync/push", object{"changes": changes})
	results := decodeBody[struct{ Results []pushResult }](t, http.StatusOK, response).Results
	require.Len(t, results, len(changes))
	return results
}

func pullChanges(t *testing.T, user apitest.Client, since string) apitest.Page {
	t.Helper()
	return decodeBody[apitest.Page](t, http.StatusOK, sendGet(t, user, apitest.FormatPullPath(since)))
}

func createShare(t *testing.T, owner apitest.Client, body object) openapi.ShareLink {
	t.Helper()
	return decodeBody[openapi.ShareLink](t, http.StatusCreated, sendPost(t, owner, "/shares", body))
}

// shareProduct returns the API path of a new share.
func shareProduct(t *testing.T, owner apitest.Client) string {
	t.Helper()
	return "/shares/" + createShare(t, owner, apitest.NewShareRequest(apitest.NewProduct())).Code
}

func listShares(t *testing.T, owner apitest.Client) []openapi.ShareSummary {
	t.Helper()
	return decodeBody[openapi.ShareList](t, http.StatusOK, sendGet(t, owner, "/shares")).Shares
}
