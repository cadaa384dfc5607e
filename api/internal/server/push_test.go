package server_test

import (
	"encoding/json"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dayplate/api/internal/apitest"
)

func listStatuses(results []pushResult) []string {
	statuses := make([]string, len(results))
	for index, result := range results {
		statuses[index] = result.Status
	}
	return statuses
}

func TestEveryRecordTypeRoundTrips(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	changes := apitest.NewChangeOfEachType()

	require.NoError(t, user.PushChanges(changes...))

	requireEqualJSON(t, changes, pullChanges(t, logIn(t, user), "").Changes)
}

func TestBoundaryValuesRoundTrip(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	changes := []apitest.Change{
		apitest.NewProduct().WithFields(object{"name": strings.Repeat("🥑", 80), "brand": "", "portions": []object{}}),
		apitest.NewProduct().WithFields(object{"id": `a'b"c\{,}?@id`, "name": ` <b>"Tom's" \ 100% ? $1 `}),
		apitest.NewDiaryEntry().WithFields(object{
			"kcal": 91.64999999999999, "fat": 0, "grams": math.SmallestNonzeroFloat64,
			"portion": object{"label": "⅓ cup", "quantity": 1.0 / 3e7},
		}),
		apitest.NewWaterEntry().WithFields(object{"date": "9999-12-31", "updatedAt": "9999-12-31T23:59:59.990Z"}),
		apitest.NewHabit().WithFields(object{
			"createdAt": "0001-01-01T00:00:00.000Z", "updatedAt": "0000-01-01T00:00:00.000Z",
		}),
		apitest.NewHabitCheck(apitest.NewHabit(), "0001-01-01"),
		apitest.NewRecipe(apitest.NewProduct()).WithFields(object{
			"notes": strings.Repeat("é", 10000), "ingredients": []object{},
		}),
	}

	require.NoError(t, user.PushChanges(changes...))

	requireEqualJSON(t, changes, pullChanges(t, user, "").Changes)
	for _, change := range changes {
		requireEqualJSON(t, change.Record, pushChanges(t, user, change)[0].Record)
	}
}

func TestUpdateStoresZeroValuesAndRemovesOptionalFields(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	habit, product := apitest.NewHabit(), apitest.NewProduct()
	require.NoError(t, user.PushChanges(habit, product))
	updates := []apitest.Change{
		habit.WithFields(object{"updatedAt": apitest.LaterTimestamp, "archived": false, "createdAt": apitest.LaterTimestamp}).
			WithoutFields("reminderTime", "previousSchedules"),
		product.WithFields(object{"updatedAt": apitest.LaterTimestamp, "kcal100": 0}).
			WithoutFields("brand", "servingG", "refCode", "portions"),
	}

	require.NoError(t, user.PushChanges(updates...))

	requireEqualJSON(t, updates, pullChanges(t, user, "").Changes)
}

func TestChangeThatIsNotLaterIsSupersededAndKeepsCursor(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	stored := apitest.NewWaterEntry()
	require.NoError(t, user.PushChanges(stored))
	expected := pullChanges(t, user, "")

	results := pushChanges(t, user, stored,
		stored.WithFields(object{"ml": 1}), stored.WithFields(object{"updatedAt": apitest.EarlierTimestamp}))

	for _, result := range results {
		require.Equal(t, "superseded", result.Status)
		requireEqualJSON(t, stored.Record, result.Record)
	}
	require.Equal(t, expected, pullChanges(t, user, ""))
}

func TestOnePushCanHoldSameRecordRepeatedly(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	created := apitest.NewDiaryEntry()
	tombstone := created.WithFields(object{"updatedAt": apitest.LaterTimestamp, "deleted": true})

	results := pushChanges(t, user, created, tombstone, created)

	require.Equal(t, []string{"applied", "applied", "superseded"}, listStatuses(results))
	requireEqualJSON(t, tombstone.Record, results[2].Record)
	requireEqualJSON(t, []apitest.Change{tombstone}, pullChanges(t, user, "").Changes)
}

func TestInvalidChangeReturnsStoredRecordAndOthersApply(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	stored, valid := apitest.NewWaterEntry(), apitest.NewDiaryEntry()
	require.NoError(t, user.PushChanges(stored))

	results := pushChanges(t, user, stored.WithFields(object{"updatedAt": apitest.LaterTimestamp, "ml": 3001}), valid)

	require.Equal(t, []string{"rejected", "applied"}, listStatuses(results))
	require.Equal(t, "/ml: number must be at most 3000", results[0].Problem.Detail)
	requireEqualJSON(t, stored.Record, results[0].Record)
	requireEqualJSON(t, []apitest.Change{stored, valid}, pullChanges(t, user, "").Changes)
}

func TestInvalidChangeIsRejected(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	entry, product, habit := apitest.NewDiaryEntry(), apitest.NewProduct(), apitest.NewHabit()
	recipe := apitest.NewRecipe(product)
	newTemplate := func(items ...object) apitest.Change {
		return apitest.NewTemplate(product, recipe).WithFields(object{"items": items})
	}
	ingredient := object{"id": "1", "productId": "1", "grams": 1}
	item := object{"id": "1", "itemType": "product", "itemId": "1", "grams": 1}

	for name, change := range map[string]any{
		"null change":            nil,
		"number as change":       1,
		"missing record":         object{"type": "product"},
		"unknown type":           apitest.Change{Type: "weight", Record: entry.Record},
		"record of other type":   apitest.Change{Type: "habit", Record: entry.Record},
		"missing field":          entry.WithoutFields("deleted"),
		"null optional field":    product.WithFields(object{"brand": nil}),
		"string as number":       entry.WithFields(object{"kcal": "5"}),
		"number overflow":        entry.WithFields(object{"kcal": json.RawMessage("1e999")}),
		"fraction as integer":    apitest.NewWaterEntry().WithFields(object{"ml": 250.5}),
		"zero grams":             entry.WithFields(object{"grams": 0}),
		"empty id":               entry.WithFields(object{"id": ""}),
		"long id":                entry.WithFields(object{"id": strings.Repeat("a", 129)}),
		"long name":              product.WithFields(object{"name": strings.Repeat("a", 81)}),
		"long notes":             recipe.WithFields(object{"notes": strings.Repeat("a", 10001)}),
		"NUL in id":              entry.WithFields(object{"id": "a\x00"}),
		"NUL in text":            product.WithFields(object{"name": "a\x00"}),
		"NUL in nested text":     product.WithFields(object{"portions": []object{{"label": "\x00", "grams": 1}}}),
		"nonexistent date":       entry.WithFields(object{"date": "2026-02-30"}),
		"year 0":                 entry.WithFields(object{"date": "0000-01-01"}),
		"leap second":            entry.WithFields(object{"loggedAt": "2016-12-31T23:59:60.000Z"}),
		"timestamp with offset":  entry.WithFields(object{"updatedAt": "2026-05-02T08:00:00.000+02:00"}),
		"duplicate weekday":      habit.WithFields(object{"weekdays": []int{1, 1}}),
		"101 ingredients":        recipe.WithFields(object{"ingredients": slices.Repeat([]object{ingredient}, 101)}),
		"51 template items":      newTemplate(slices.Repeat([]object{item}, 51)...),
		"item without amount":    newTemplate(object{"id": "1", "itemType": "recipe", "itemId": "1"}),
		"item without itemId":    newTemplate(object{"id": "1", "itemType": "product", "grams": 1}),
		"incomplete manual item": newTemplate(object{"id": "1", "itemType": "manual", "name": "Tea"}),
		"entry without grams":    entry.WithoutFields("grams"),
		"entry without itemId":   entry.WithoutFields("itemId"),
		"preferences id":         apitest.NewPreferences().WithFields(object{"id": "settings"}),
		"goals id":               apitest.NewGoals().WithFields(object{"id": "goals"}),
		"habit check id":         apitest.NewHabitCheck(habit, "2026-05-02").WithFields(object{"date": "2026-05-03"}),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			result := pushChanges(t, user, change)[0]

			require.Equal(t, "rejected", result.Status)
			require.EqualValues(t, "invalid_record", result.Problem.Code)
			require.Empty(t, pullChanges(t, user, "").Changes)
		})
	}
}

func TestManualEntryNeedsNoItemOrGrams(t *testing.T) {
	t.Parallel()
	entry := apitest.NewDiaryEntry().WithFields(object{"itemType": "manual"}).WithoutFields("itemId", "grams", "portion")

	require.NoError(t, signUp(t, sharedServer).PushChanges(entry))
}

func TestLoneSurrogateIsStoredAsReplacementCharacter(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	product := apitest.NewProduct()
	setText := func(text any) apitest.Change {
		return product.WithFields(object{"name": text, "portions": []object{{"label": text, "grams": 1}}})
	}

	require.NoError(t, user.PushChanges(setText(json.RawMessage(`"Tea \ud83c"`))))

	requireEqualJSON(t, setText("Tea \ufffd"), pullChanges(t, user, "").Changes[0])
}

func TestPushLimitIs500Changes(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	changes := apitest.BuildChanges(501, apitest.NewDiaryEntry)

	response := sendPost(t, user, "/sync/push", object{"changes": changes})

	requireProblem(t, http.StatusRequestEntityTooLarge, "payload_too_large", response)
	require.NoError(t, user.PushChanges(changes[:500]...))
}

func TestPushWithResultsAbove4MiBIsTooLargeAndStoresNothing(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	recipe := apitest.NewRecipe(apitest.NewProduct()).WithFields(object{"notes": strings.Repeat("🥑", 10000)})
	require.NoError(t, user.PushChanges(recipe))
	repeatedChanges := slices.Repeat([]any{recipe.WithoutFields("notes")}, 110)

	response := sendPost(t, user, "/sync/push", object{"changes": append(repeatedChanges, apitest.NewWaterEntry())})

	requireProblem(t, http.StatusRequestEntityTooLarge, "payload_too_large", response)
	require.Len(t, pullChanges(t, user, "").Changes, 1)
	requireEqualJSON(t, recipe.Record, pushChanges(t, user, repeatedChanges[:100]...)[99].Record)
}

func TestMalformedPushBodyIsInvalidRequest(t *testing.T) {
	t.Parallel()
	user := signUp(t, sharedServer)
	for _, body := range []string{"", "{", "null", "[]", "{}", `{"changes":{}}`} {
		requireProblem(t, http.StatusBadRequest, "invalid_request", sendPost(t, user, "/sync/push", []byte(body)))
	}
}
