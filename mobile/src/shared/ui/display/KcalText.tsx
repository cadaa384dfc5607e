import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/shared/i18n";
import { AppText } from "./AppText";

/** An energy value with its unit in smaller type, for the end of a row. */
export function KcalText({ kcal }: { kcal: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <AppText weight="semibold" isCompact>
      {formatNumber(kcal)}
      <AppText variant="caption" color="textMuted" isCompact>{`\u00a0${t("common.kcal")}`}</AppText>
    </AppText>
  );
}
