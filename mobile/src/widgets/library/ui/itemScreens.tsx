import { useState, type ReactElement } from "react";
import { MEALS } from "@/entities/diary";
import { findLibraryItem, type TemplateFields } from "@/entities/food";
import { useLogSheet } from "@/features/log-library-item";
import { ProductEditorScreen } from "@/features/product-editor";
import { RecipeEditorScreen } from "@/features/recipe-editor";
import { createTemplateFromMeal, TemplateEditorScreen } from "@/features/template-editor";
import { useAccountSession } from "@/shared/context";
import { ItemHeaderActions } from "./ItemHeaderActions";

interface ItemScreenProps {
  /** The item to edit, or the id under which a new one is saved. */
  id: string;
  /** The name that a new item starts with. */
  name?: string;
}

interface TemplateScreenProps extends ItemScreenProps {
  /** With `mealParam`, the logged meal that a new template starts from. */
  date?: string;
  mealParam?: string;
}

export function ProductScreen({ id, name }: ItemScreenProps): ReactElement {
  return (
    <ProductEditorScreen
      productId={id}
      initialName={name}
      renderHeaderActions={saveEdits => <ItemHeaderActions type="product" id={id} saveEdits={saveEdits} />}
    />
  );
}

export function RecipeScreen({ id, name }: ItemScreenProps): ReactElement {
  return (
    <RecipeEditorScreen
      recipeId={id}
      initialName={name}
      renderHeaderActions={saveEdits => <ItemHeaderActions type="recipe" id={id} saveEdits={saveEdits} />}
    />
  );
}

export function TemplateScreen({ id, name = "", date, mealParam }: TemplateScreenProps): ReactElement {
  const session = useAccountSession();
  const openLogSheet = useLogSheet();
  const [initialFields] = useState((): TemplateFields => {
    const meal = MEALS.find(candidate => candidate === mealParam);
    return date && meal ? createTemplateFromMeal(session, { date, meal }) : { name, items: [] };
  });

  function openApplySheet(): void {
    const template = findLibraryItem(session.store, "template", id);
    if (template) {
      openLogSheet(template);
    }
  }

  return (
    <TemplateEditorScreen
      templateId={id}
      initialFields={initialFields}
      renderHeaderActions={saveEdits => <ItemHeaderActions type="template" id={id} saveEdits={saveEdits} />}
      onApply={openApplySheet}
    />
  );
}
