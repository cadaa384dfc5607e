import { savePreferences } from "@/entities/account";
import { createSessionManager } from "@/shared/session";
import { createFakeHealthSink } from "@dev/fakes/fakeHealthSink";
import { createSyncServices } from "@dev/fakes/syncServices";
import { startHealthSync } from "../model/healthSync";

const EMAIL = "diarist@example.com";
const PASSWORD = "test-password";

export const TODAY = "2027-01-09";
export const TOAST = { itemType: "manual", nameSnapshot: "Toast", kcal: 100, protein: 4, fat: 1, carbs: 20 };

/** A device that runs the real store, sync client and health sync. It needs Jest's fake timers. */
export async function createHealthDevice({ server, healthSink = createFakeHealthSink() } = {}) {
  const services = { ...createSyncServices(server), healthSink };
  let sessionManager;
  let healthSync;

  const device = {
    ...services,
    getSession: () => sessionManager.state.getState().session,
    getHealthStatus: () => healthSync.state.getState().mirror.status.getState(),
    startApp() {
      sessionManager = createSessionManager(services);
      healthSync = startHealthSync(services, sessionManager);
    },
    stopHealthSync: () => healthSync.stop(),
    stopApp() {
      healthSync.stop();
      sessionManager.dispose();
    },
    async restartApp() {
      device.stopApp();
      device.startApp();
      await device.advanceTime();
    },
    async advanceTime(durationMs = 2000) {
      services.clock.advanceBy(durationMs);
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async returnToForeground() {
      services.foregroundMonitor.setForeground(false);
      services.foregroundMonitor.setForeground(true);
      await device.advanceTime();
    },
    async turnOnHealthSync() {
      await healthSink.requestAccess();
      savePreferences(device.getSession(), { healthSyncEnabled: true });
      await device.returnToForeground();
    },
    async signIn() {
      await sessionManager.startSession(services.server.logIn(EMAIL, PASSWORD), { isNewAccount: false });
      await device.advanceTime();
    },
    signOut: () => sessionManager.signOut(),
    deleteAccount: () => sessionManager.deleteAccount(),
  };

  if (!server) {
    services.server.createAccount(EMAIL, PASSWORD);
  }
  device.startApp();
  await device.signIn();
  return device;
}

export async function createMirroringDevice(options) {
  const device = await createHealthDevice(options);
  await device.turnOnHealthSync();
  return device;
}
