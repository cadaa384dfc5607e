import { createContext } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage, Services } from "@/shared/services";
import type { SessionManager, SessionState } from "@/shared/session";
import { startHealthMirror, type HealthMirror } from "./healthMirror";
import { openSampleLedger } from "./sampleLedger";

export interface HealthSync {
  /** Holds the mirror of the signed-in account. */
  readonly state: StoreApi<{ mirror: HealthMirror | undefined }>;
  stop(): void;
}

export const HealthSyncContext = createContext<HealthSync | undefined>(undefined);

/** Runs a health mirror for whichever account is signed in. */
export function startHealthSync(
  services: Pick<Services, "healthSink" | "foregroundMonitor" | "storage">,
  sessionManager: SessionManager,
): HealthSync {
  const state: HealthSync["state"] = createStore(() => ({ mirror: undefined }));
  let ledgerStorage: KeyValueStorage | undefined;

  function handleSessionChange({ session, endedSession }: SessionState): void {
    state.getState().mirror?.stop();
    if (endedSession?.reason === "accountDeleted") {
      ledgerStorage?.clearAll();
    }
    ledgerStorage = session && services.storage.openInstance(`health-${session.user.id}`);
    const mirror = session && ledgerStorage && startHealthMirror(services, session, openSampleLedger(ledgerStorage));
    state.setState({ mirror });
  }

  handleSessionChange(sessionManager.state.getState());
  const unsubscribe = sessionManager.state.subscribe(handleSessionChange);

  return {
    state,
    stop() {
      unsubscribe();
      state.getState().mirror?.stop();
    },
  };
}
