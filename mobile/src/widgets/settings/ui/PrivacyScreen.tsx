import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Panel, ScreenHeader, ScrollScreen, SectionLabel } from "@/shared/ui";

const TOPICS = [
  { name: "phone", icon: "phone-portrait-outline" },
  { name: "server", icon: "cloud-outline" },
  { name: "health", icon: "heart-outline" },
  { name: "sharing", icon: "link-outline" },
  { name: "foodData", icon: "nutrition-outline" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader dismissal="back" title={t("privacy.title")} />}>
      <AppText variant="heading">{t("privacy.summary")}</AppText>
      {TOPICS.map(({ name, icon }) => (
        <Panel key={name} accessible focusable>
          <SectionLabel icon={icon} title={t(`privacy.${name}.title`)} />
          <AppText>{t(`privacy.${name}.body`)}</AppText>
        </Panel>
      ))}
    </ScrollScreen>
  );
}
