import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import { AppText, MenuRow, RowGroup, space } from "@/shared/ui";

/** Teaches what the search field understands. Tapping an example types it. */
export function TypingExamples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  const examples = [
    { icon: "list-outline", text: t("addEntry.examples.meal"), detail: t("addEntry.examples.mealDetail") },
    { icon: "scale-outline", text: t(`addEntry.examples.${unitSystem}`), detail: t("addEntry.examples.amountDetail") },
    { icon: "flash-outline", text: t("addEntry.examples.calories"), detail: t("addEntry.examples.caloriesDetail") },
  ] as const;
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {t("addEntry.examples.title")}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t("addEntry.examples.message")}
        </AppText>
      </View>
      <RowGroup>
        {examples.map(({ icon, text, detail }) => (
          <MenuRow
            key={text}
            icon={icon}
            iconColor="accent"
            label={text}
            detail={detail}
            onPress={() => onSelect(text)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md, paddingTop: space.lg },
  texts: { gap: space.xs },
});
