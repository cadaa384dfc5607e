import { createContext } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import type { Services } from "@/shared/services";
import type { SessionManager, SessionState } from "@/shared/session";

export const ServicesContext = createContext<Services | undefined>(undefined);
export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, "SessionManagerContext");
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}
