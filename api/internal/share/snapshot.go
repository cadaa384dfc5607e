package share

import (
	"encoding/json"
	"errors"
	"fmt"

	"dayplate/api/internal/openapi"
)

type itemKey struct {
	itemType openapi.ShareItemType
	id       string
}

// decodeSnapshot validates each record in raw as a push does, and checks that every reference resolves inside it.
func decodeSnapshot(
	raw json.RawMessage, itemType openapi.ShareItemType,
) (snapshot openapi.Snapshot, itemName string, err error) {
	var value map[string]any
	if err := json.Unmarshal(raw, &value); err != nil {
		return snapshot, "", errors.New("snapshot must be an object with finite numbers")
	}
	if snapshot, err = openapi.Decode[openapi.Snapshot](value); err != nil {
		return snapshot, "", err
	}
	names := indexItemNames(snapshot)
	if len(names) < len(snapshot.Products)+len(snapshot.Recipes)+len(snapshot.Templates) {
		return snapshot, "", errors.New("snapshot has two records with the same type and id")
	}
	sharedItem := itemKey{itemType, snapshot.ItemID}
	for _, reference := range append(listReferences(snapshot), sharedItem) {
		if _, found := names[reference]; !found {
			return snapshot, "", fmt.Errorf("snapshot has no %s with id %q", reference.itemType, reference.id)
		}
	}
	return snapshot, names[sharedItem], nil
}

func indexItemNames(snapshot openapi.Snapshot) map[itemKey]string {
	names := map[itemKey]string{}
	for _, product := range snapshot.Products {
		names[itemKey{openapi.ShareItemTypeProduct, product.ID}] = product.Name
	}
	for _, recipe := range snapshot.Recipes {
		names[itemKey{openapi.ShareItemTypeRecipe, recipe.ID}] = recipe.Name
	}
	for _, template := range snapshot.Templates {
		names[itemKey{openapi.ShareItemTypeTemplate, template.ID}] = template.Name
	}
	return names
}

func listReferences(snapshot openapi.Snapshot) []itemKey {
	var references []itemKey
	for _, recipe := range snapshot.Recipes {
		for _, ingredient := range recipe.Ingredients {
			references = append(references, itemKey{openapi.ShareItemTypeProduct, ingredient.ProductID})
		}
	}
	for _, template := range snapshot.Templates {
		for _, item := range template.Items {
			if item.ItemType != openapi.EntryItemTypeManual {
				references = append(references, itemKey{openapi.ShareItemType(item.ItemType), *item.ItemID})
			}
		}
	}
	return references
}
