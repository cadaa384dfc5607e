import { millisecondsInDay } from "date-fns/constants";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ApiSchemas } from "@/shared/api";
import { useServices } from "@/shared/context";
import { joinDetails } from "@/shared/i18n";
import { AppText, FoodRow, Notice, RowSeparator, SectionLabel, showToast, TextButton, useSheets } from "@/shared/ui";
import { useActiveShares, useRevokeShare } from "../model/shareRequests";
import { useShareErrors } from "../model/useShareErrors";
import { LoadingIndicator } from "./LoadingIndicator";
import { useSendLink } from "./useSendLink";

interface ActiveShareListProps {
  onRevoked?: (code: string) => void;
}

export function ActiveShareList({ onRevoked }: ActiveShareListProps): ReactElement {
  const { t } = useTranslation();
  const { describeShareError } = useShareErrors();
  const { data, error, isPending, refetch } = useActiveShares();
  return (
    <View>
      <SectionLabel icon="link-outline" title={t("sharing.activeLinks")} />
      {isPending && <LoadingIndicator />}
      {error && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={describeShareError(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      {data?.shares.length === 0 && (
        <AppText variant="small" color="textMuted">
          {t("sharing.noActiveLinks")}
        </AppText>
      )}
      {data?.shares.map((share, index) => (
        <Fragment key={share.code}>
          {index > 0 && <RowSeparator />}
          <ActiveShareRow share={share} onRevoked={onRevoked} />
        </Fragment>
      ))}
    </View>
  );
}

function ActiveShareRow({
  share,
  onRevoked,
}: ActiveShareListProps & { share: ApiSchemas["ShareSummary"] }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { openConfirmation } = useSheets();
  const { describeShareError } = useShareErrors();
  const revocation = useRevokeShare();
  const sendLink = useSendLink();
  const { code, name, url, openCount, expiresAt } = share;
  const remainingDayCount = Math.max(Math.round((Date.parse(expiresAt) - clock.now()) / millisecondsInDay), 1);

  function confirmRevocation(): void {
    openConfirmation({
      title: t("sharing.revokeTitle"),
      message: t("sharing.revokeMessage", { name }),
      confirmLabel: t("sharing.revokeConfirm"),
      onConfirm: () =>
        revocation.mutate(code, {
          onSuccess: () => onRevoked?.(code),
          onError: error => showToast(describeShareError(error)),
        }),
    });
  }

  return (
    <FoodRow
      name={name}
      detail={joinDetails(
        t("sharing.openCount", { count: openCount }),
        t("sharing.daysLeft", { count: remainingDayCount }),
      )}
      onPress={() => sendLink(name, url)}
      action={
        <TextButton
          label={t("sharing.revoke")}
          accessibleLabel={t("sharing.revokeNamed", { name })}
          color="danger"
          isDisabled={revocation.isPending || revocation.isSuccess}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
