import { ALL_HEALTH_METRICS, type HealthAccess, type HealthMetric, type HealthSink } from "@/shared/services";

interface StoredSample {
  entryId: string;
  version: number;
  metric: HealthMetric;
  value: number;
  timestampMs: number;
}

interface FakeHealthSettings extends HealthAccess {
  /** What the permission prompt grants. An empty list denies. */
  promptResult: readonly HealthMetric[];
  /** `before` rejects a call without effect. `after` applies it first, as a crash or a lost reply would. */
  failure: "none" | "before" | "after";
}

export interface FakeHealthSink extends HealthSink {
  configure(settings: Partial<FakeHealthSettings>): void;
  listSamples(): readonly StoredSample[];
  getTotal(metric: HealthMetric): number;
}

/** Records writes. As in Health Connect, a new version does not replace an old one, so a missed deletion shows. */
export function createFakeHealthSink(): FakeHealthSink {
  const settings: FakeHealthSettings = {
    availability: "available",
    grantedMetrics: [],
    promptResult: ALL_HEALTH_METRICS,
    failure: "none",
  };
  const samplesByKey = new Map<string, StoredSample>();

  function applyCall(metrics: readonly HealthMetric[], applyEffect: () => void): void {
    const deniedMetric = metrics.find(metric => !settings.grantedMetrics.includes(metric));
    if (deniedMetric) {
      throw new Error(`No write permission for ${deniedMetric}`);
    }
    if (settings.failure !== "before") {
      applyEffect();
    }
    if (settings.failure !== "none") {
      throw new Error(`Health call failed ${settings.failure} its effect`);
    }
  }

  return {
    provider: "appleHealth",
    configure: changedSettings => void Object.assign(settings, changedSettings),
    listSamples: () => [...samplesByKey.values()],
    getTotal: metric =>
      [...samplesByKey.values()].reduce((total, sample) => total + (sample.metric === metric ? sample.value : 0), 0),
    getAccess: async () => ({ availability: settings.availability, grantedMetrics: settings.grantedMetrics }),
    async requestAccess() {
      settings.grantedMetrics = settings.promptResult;
    },
    openSettings: async () => undefined,
    async writeSamples({ entryId, version, timestampMs, samples }) {
      for (const { metric, value } of samples) {
        const sample = { entryId, version, metric, value, timestampMs };
        applyCall([metric], () => samplesByKey.set(`${entryId}:${version}:${metric}`, sample));
      }
    },
    async deleteSamples({ entryId, version }, metrics) {
      applyCall(metrics, () =>
        samplesByKey.forEach((sample, key) => {
          if (sample.entryId === entryId && sample.version <= version && metrics.includes(sample.metric)) {
            samplesByKey.delete(key);
          }
        }),
      );
    },
  };
}
