import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import { MenuRow, RowGroup, Section } from "@/shared/ui";
import type { DateAmbiguity, DateOrder } from "../model/importFile";

const DATE_ORDERS: readonly DateOrder[] = ["dayFirst", "monthFirst"];

interface DateOrderChoiceProps {
  ambiguity: DateAmbiguity;
  onChange: (order: DateOrder) => void;
}

export function DateOrderChoice({ ambiguity, onChange }: DateOrderChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const question = t("dataTransfer.dateQuestion", { value: ambiguity.exampleText });
  return (
    <Section icon="calendar-outline" title={question}>
      <View role="radiogroup" aria-label={question}>
        <RowGroup>
          {DATE_ORDERS.map(order => {
            const isSelected = order === ambiguity.order;
            return (
              <MenuRow
                key={order}
                role="radio"
                aria-checked={isSelected}
                icon={isSelected ? "radio-button-on" : "radio-button-off"}
                iconColor={isSelected ? "accent" : "textMuted"}
                label={formatDate(ambiguity.exampleDates[order], "date")}
                value={t(`dataTransfer.dateOrders.${order}`)}
                onPress={() => onChange(order)}
              />
            );
          })}
        </RowGroup>
      </View>
    </Section>
  );
}
