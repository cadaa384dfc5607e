package apitest

import (
	"maps"

	"github.com/google/uuid"
)

// The sample records' timestamp, and the millisecond before and after it.
const (
	EarlierTimestamp = "2026-05-02T07:59:59.999Z"
	SampleTimestamp  = "2026-05-02T08:00:00.000Z"
	LaterTimestamp   = "2026-05-02T08:00:00.001Z"
)

const sampleDate = "2026-05-02"

// Object is a JSON object. Tests use it instead of the generated types, which cannot represent invalid input.
type Object = map[string]any

// Change is an element of a push or a pull.
type Change struct {
	Type   string `json:"type"`
	Record Object `json:"record"`
}

// WithFields returns a copy of c whose record has the given fields replaced or added.
func (c Change) WithFields(fields Object) Change {
	c.Record = maps.Clone(c.Record)
	maps.Copy(c.Record, fields)
	return c
}

// WithoutFields returns a copy of c whose record lacks the named fields.
func (c Change) WithoutFields(names ...string) Change {
	c.Record = maps.Clone(c.Record)
	for _, name := range names {
		delete(c.Record, name)
	}
	return c
}

// BuildChanges calls build count times.
func BuildChanges(count int, build func() Change) []Change {
	changes := make([]Change, count)
	for index := range changes {
		changes[index] = build()
	}
	return changes
}

func newChange(recordType string, fields Object) Change {
	common := Object{"id": uuid.NewString(), "updatedAt": SampleTimestamp, "deleted": false}
	return Change{Type: recordType, Record: common}.WithFields(fields)
}

// NewPreferences returns valid preferences. Like the other constructors, it sets every optional field.
func NewPreferences() Change {
	return newChange("preferences", Object{
		"id": "preferences", "unitSystem": "imperial", "healthSyncEnabled": true,
		"waterReminder": Object{"startTime": "09:00", "endTime": "21:00", "intervalMinutes": 120},
	})
}

// NewGoals returns valid goals.
func NewGoals() Change {
	return newChange("goals", Object{
		"id": sampleDate, "kcal": 2100, "proteinG": 120, "fatG": 70, "carbsG": 240, "waterMl": 2000,
	})
}

// NewProduct returns a valid product with a random id.
func NewProduct() Change {
	return newChange("product", Object{
		"name": "Crème fraîche", "brand": "Dairy", "kcal100": 292, "protein100": 2.4, "fat100": 30, "carbs100": 2.9,
		"servingG": 30, "source": "user", "refCode": "creme-fraiche", "portions": []Object{{"label": "tbsp", "grams": 14.5}},
	})
}

// NewRecipe returns a valid recipe whose only ingredient is product.
func NewRecipe(product Change) Change {
	return newChange("recipe", Object{
		"name": "Pancakes", "servings": 4, "notes": "Rest the batter.\nFry.", "cookedWeightG": 610.5, "source": "user",
		"ingredients": []Object{{"id": "1", "productId": product.Record["id"], "grams": 200}},
	})
}

// NewTemplate returns a valid template with product, recipe and a manual item.
func NewTemplate(product, recipe Change) Change {
	return newChange("template", Object{"name": "Sunday breakfast", "source": "shared", "items": []Object{
		{"id": "1", "itemType": "product", "itemId": product.Record["id"], "grams": 30},
		{"id": "2", "itemType": "recipe", "itemId": recipe.Record["id"], "servings": 1.5},
		{"id": "3", "itemType": "manual", "name": "Coffee", "kcal": 5, "protein": 0, "fat": 0, "carbs": 0.5},
	}})
}

// NewDiaryEntry returns a valid diary entry with a random id.
func NewDiaryEntry() Change {
	return newChange("diaryEntry", Object{
		"date": sampleDate, "meal": "lunch", "itemType": "product", "itemId": "ref:apple-raw", "nameSnapshot": "Apple, raw",
		"grams": 182, "portion": Object{"label": "medium", "quantity": 1},
		"kcal": 94.64, "protein": 0.546, "fat": 0.364, "carbs": 25.48, "loggedAt": SampleTimestamp, "source": "import",
	})
}

// NewWaterEntry returns a valid water entry with a random id.
func NewWaterEntry() Change {
	return newChange("waterEntry", Object{"date": sampleDate, "ml": 250, "loggedAt": SampleTimestamp})
}

// NewHabit returns a valid habit with a random id.
func NewHabit() Change {
	return newChange("habit", Object{
		"name": "Stretch", "weekdays": []int{5, 0, 3}, "reminderTime": "18:00", "archived": true,
		"previousSchedules": []Object{{"endDate": "2026-04-30", "weekdays": []int{1}}}, "createdAt": EarlierTimestamp,
	})
}

// NewHabitCheck returns a valid check of habit on date.
func NewHabitCheck(habit Change, date string) Change {
	habitID := habit.Record["id"].(string)
	return newChange("habitCheck", Object{"id": habitID + ":" + date, "habitId": habitID, "date": date, "done": true})
}

// NewChangeOfEachType returns nine valid changes.
func NewChangeOfEachType() []Change {
	product, habit := NewProduct(), NewHabit()
	recipe := NewRecipe(product)
	return []Change{
		NewPreferences(), NewGoals(), product, recipe, NewTemplate(product, recipe),
		NewDiaryEntry(), NewWaterEntry(), habit, NewHabitCheck(habit, sampleDate),
	}
}

// NewShareRequest returns the body that shares item, with a snapshot of item and references.
func NewShareRequest(item Change, references ...Change) Object {
	snapshot := Object{"itemId": item.Record["id"], "products": []Object{}, "recipes": []Object{}, "templates": []Object{}}
	for _, included := range append([]Change{item}, references...) {
		listName := included.Type + "s"
		snapshot[listName] = append(snapshot[listName].([]Object), included.Record)
	}
	return Object{"itemType": item.Type, "snapshot": snapshot}
}
