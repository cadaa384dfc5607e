package openapi

import (
	"errors"
	"fmt"
)

// ruleValidator is implemented by the types whose schema description states rules that OpenAPI 3.0 cannot express.
type ruleValidator interface {
	validateRules() error
}

func (r Preferences) validateRules() error {
	if r.ID != "preferences" {
		return errors.New(`/id: must be "preferences"`)
	}
	return nil
}

func (r Template) validateRules() error {
	for index, item := range r.Items {
		if err := item.validateRules(); err != nil {
			return fmt.Errorf("/items/%d: %w", index, err)
		}
	}
	return nil
}

func (i TemplateItem) validateRules() error {
	if i.ItemType == EntryItemTypeManual {
		if i.Name == nil || i.Kcal == nil || i.Protein == nil || i.Fat == nil || i.Carbs == nil {
			return errors.New("a manual item requires name, kcal, protein, fat and carbs")
		}
		return nil
	}
	if i.ItemID == nil || (i.Grams == nil && i.Servings == nil) {
		return fmt.Errorf("a %s item requires itemId, and grams or servings", i.ItemType)
	}
	return nil
}

func (r DiaryEntry) validateRules() error {
	if r.ItemType != EntryItemTypeManual && (r.ItemID == nil || r.Grams == nil) {
		return fmt.Errorf("/: a %s entry requires itemId and grams", r.ItemType)
	}
	return nil
}

func (r HabitCheck) validateRules() error {
	if r.ID != r.HabitID+":"+string(r.Date) {
		return errors.New("/id: must be <habitId>:<date>")
	}
	return nil
}

func (s Snapshot) validateRules() error {
	for index, template := range s.Templates {
		if err := template.validateRules(); err != nil {
			return fmt.Errorf("/templates/%d%w", index, err)
		}
	}
	return nil
}
