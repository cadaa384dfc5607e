import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  calculateServingNutrients,
  calculateTemplateTotals,
  convertProductToFood,
  type LibraryItem,
  type LibraryLookup,
} from "@/entities/food";
import { IngredientRow, TemplateItemRow } from "@/entities/food/ui";
import type { Product, Recipe, Template } from "@/shared/api";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { SERVING_LABEL } from "@/shared/lib/amount";
import type { Nutrients } from "@/shared/lib/nutrients";
import type { Draft } from "@/shared/sync";
import { AppText, FoodTile, NutrientTiles, RowSeparator, Section, SectionLabel, space } from "@/shared/ui";

/** The read-only view of a shared product, recipe or template. */
export function ItemPreview({ item, lookup }: { item: LibraryItem; lookup: LibraryLookup }): ReactElement {
  switch (item.type) {
    case "product":
      return <ProductPreview product={item.record} />;
    case "recipe":
      return <RecipePreview recipe={item.record} lookup={lookup} />;
    case "template":
      return <TemplatePreview template={item.record} lookup={lookup} />;
  }
}

function ProductPreview({ product }: { product: Draft<Product> }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { name, brand, servingG } = product;
  return (
    <ItemSummary
      name={name}
      detail={joinDetails(
        brand,
        servingG !== undefined && t("sharing.servingSize", { weight: formatWeight(servingG) }),
      )}
      nutrientsTitle={t("productEditor.per100G")}
      nutrients={convertProductToFood(product).per100G}
    />
  );
}

function RecipePreview({ recipe, lookup }: { recipe: Draft<Recipe>; lookup: LibraryLookup }): ReactElement {
  const { t } = useTranslation();
  const { formatPortion } = useFormatter();
  return (
    <>
      <ItemSummary
        name={recipe.name}
        detail={joinDetails(
          formatPortion({ label: SERVING_LABEL, quantity: recipe.servings }),
          t("sharing.ingredientCount", { count: recipe.ingredients.length }),
        )}
        nutrientsTitle={t("productEditor.perServing")}
        nutrients={calculateServingNutrients(recipe, lookup)}
      />
      <View>
        <SectionLabel icon="leaf-outline" title={t("sharing.ingredients")} />
        {recipe.ingredients.map((ingredient, index) => (
          <Fragment key={index}>
            {index > 0 && <RowSeparator />}
            <IngredientRow ingredient={ingredient} lookup={lookup} />
          </Fragment>
        ))}
      </View>
      {Boolean(recipe.notes) && (
        <View>
          <SectionLabel icon="document-text-outline" title={t("sharing.notes")} />
          <AppText selectable>{recipe.notes}</AppText>
        </View>
      )}
    </>
  );
}

function TemplatePreview({ template, lookup }: { template: Draft<Template>; lookup: LibraryLookup }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ItemSummary
        name={template.name}
        detail={t("food.itemCount", { count: template.items.length })}
        nutrientsTitle={t("sharing.total")}
        nutrients={calculateTemplateTotals(template, lookup)}
      />
      <View>
        <SectionLabel icon="list-outline" title={t("sharing.items")} />
        {template.items.map((item, index) => (
          <Fragment key={index}>
            {index > 0 && <RowSeparator />}
            <TemplateItemRow item={item} lookup={lookup} />
          </Fragment>
        ))}
      </View>
    </>
  );
}

interface ItemSummaryProps {
  name: string;
  detail: string;
  nutrientsTitle: string;
  nutrients: Nutrients;
}

function ItemSummary({ name, detail, nutrientsTitle, nutrients }: ItemSummaryProps): ReactElement {
  return (
    <>
      <View accessible focusable style={styles.heading}>
        <FoodTile name={name} isLarge />
        <AppText role="heading" variant="title" isCentered isCompact style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted" isCentered>
          {detail}
        </AppText>
      </View>
      <Section icon="pie-chart-outline" title={nutrientsTitle}>
        <NutrientTiles nutrients={nutrients} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space.xs },
  name: { marginTop: space.sm, fontSize: 26, lineHeight: 32 },
});
