import { i18n, joinDetails } from "@/shared/i18n";
import { ALL_HEALTH_METRICS, type HealthAccess, type HealthSink } from "@/shared/services";
import type { HealthStatus } from "./healthMirror";

interface HealthState extends HealthStatus {
  provider: HealthSink["provider"];
  /** The account's preference, which any of its devices may have set. */
  isEnabled: boolean;
  /** True once the user has tried to turn health sync on from this screen. */
  hasRequestedAccess: boolean;
}

interface HealthStateDescription {
  isOn: boolean;
  detail: string;
  notice?: { message: string; action?: "openSettings" | "openStore" | "retry" };
}

function describeActiveState(access: HealthAccess, failedEntryCount: number, app: string): HealthStateDescription {
  const deniedMetrics = ALL_HEALTH_METRICS.filter(metric => !access.grantedMetrics.includes(metric));
  const permission = i18n.t(deniedMetrics.length > 0 ? "health.partlyAllowed" : "health.allowed");
  if (failedEntryCount > 0) {
    const message = i18n.t("health.failedNotice", { count: failedEntryCount, app });
    return { isOn: true, detail: permission, notice: { message, action: "retry" } };
  }
  if (deniedMetrics.length > 0) {
    const metrics = deniedMetrics.map(metric => i18n.t(`health.metrics.${metric}`)).join(", ");
    const message = i18n.t("health.partialNotice", { metrics, app });
    return { isOn: true, detail: permission, notice: { message, action: "openSettings" } };
  }
  return { isOn: true, detail: joinDetails(permission, i18n.t("health.upToDate")) };
}

/** Returns what the health row of Settings shows. */
export function describeHealthState(state: HealthState): HealthStateDescription {
  const { access, provider, isEnabled } = state;
  const app = i18n.t(`health.apps.${provider}`);
  if (!access) {
    return { isOn: false, detail: i18n.t("health.checking") };
  }
  if (access.availability !== "available") {
    const message = i18n.t(`health.${access.availability}Notice`, { app });
    const action = provider === "healthConnect" ? "openStore" : undefined;
    return { isOn: false, detail: i18n.t(`health.${access.availability}`), notice: { message, action } };
  }
  if (access.grantedMetrics.length > 0) {
    return isEnabled
      ? describeActiveState(access, state.failedEntryCount, app)
      : { isOn: false, detail: joinDetails(i18n.t("health.allowed"), i18n.t("health.turnedOff")) };
  }
  if (state.hasRequestedAccess) {
    const message = i18n.t(`health.deniedNotices.${provider}`);
    return { isOn: false, detail: i18n.t("health.notAllowed"), notice: { message, action: "openSettings" } };
  }
  return { isOn: false, detail: i18n.t(isEnabled ? "health.notAllowed" : "health.off") };
}
