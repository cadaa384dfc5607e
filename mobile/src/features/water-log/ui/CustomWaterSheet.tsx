import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useShallow } from "zustand/react/shallow";
import { createVolumeSchema, listWaterEntries } from "@/entities/water";
import { LIMITS, type WaterEntry } from "@/shared/api";
import { useRecords, useServices } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { getLocalDateTime } from "@/shared/lib/localTime";
import {
  AppButton,
  IconButton,
  MenuRow,
  RowGroup,
  Section,
  SheetBody,
  SheetTitle,
  useAppForm,
  useWriteOnce,
} from "@/shared/ui";
import { useWaterRemoval } from "./useWaterRemoval";

interface CustomWaterSheetProps {
  date: CalendarDate;
  onSubmit: (ml: number) => void;
}

export function CustomWaterSheet({ date, onSubmit }: CustomWaterSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const writeOnce = useWriteOnce();
  const entries = useRecords(useShallow(store => listWaterEntries(store, date).reverse()));
  const schema = z.object({ ml: createVolumeSchema(LIMITS.minWaterMl, LIMITS.maxWaterMl, formatter) });
  const form = useAppForm({
    defaultValues: { ml: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => writeOnce(() => onSubmit(schema.parse(value).ml)),
  });

  return (
    <SheetBody footer={<AppButton label={t("water.addTitle")} onPress={form.handleSubmit} />}>
      <SheetTitle title={t("settings.water")} />
      <form.AppField name="ml">
        {field => (
          <field.NumberField
            autoFocus
            label={t("water.amount")}
            unit={formatter.volumeUnit.symbol}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {entries.length > 0 && (
        <Section title={t("water.entries")}>
          <RowGroup>
            {entries.map(entry => (
              <WaterEntryRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </Section>
      )}
    </SheetBody>
  );
}

function WaterEntryRow({ entry }: { entry: WaterEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatVolume } = useFormatter();
  const { clock } = useServices();
  const removeWaterEntry = useWaterRemoval();
  const volume = formatVolume(entry.ml);
  const time = formatTime(getLocalDateTime(Date.parse(entry.loggedAt), clock.getTimeZone()).time);
  return (
    <MenuRow
      icon="water"
      iconColor="water"
      label={volume}
      value={time}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="muted"
          isEndAligned
          label={t("water.deleteEntry", { volume, time })}
          onPress={() => removeWaterEntry(entry)}
        />
      }
    />
  );
}
