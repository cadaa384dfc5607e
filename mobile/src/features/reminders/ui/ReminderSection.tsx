import type { ReactElement, ReactNode } from "react";
import { Footnote, RowGroup, Section, type IconName } from "@/shared/ui";

interface ReminderSectionProps {
  icon: IconName;
  title: string;
  /** Muted text under the rows. */
  note?: string;
  children: ReactNode;
}

export function ReminderSection({ icon, title, note, children }: ReminderSectionProps): ReactElement {
  return (
    <Section icon={icon} title={title}>
      <RowGroup>{children}</RowGroup>
      {note !== undefined && <Footnote text={note} />}
    </Section>
  );
}
