import type { AxiosInstance } from "axios";
import { createHttpClient, type AuthResponse } from "@/shared/api";
import type { AccountSession } from "@/shared/session";
import { createSequentialId } from "../fakes/sequentialId";
import { createFaultyNetwork, type FaultyNetwork } from "./faultyNetwork";
import type { Random } from "./random";
import { SimulatedDevice, type ServerAccess } from "./simulatedDevice";
import { createWriteHistory, type WriteHistory } from "./writeHistory";

const PASSWORD = "simulation-password";

export interface ServerUnderTest extends ServerAccess {
  /** Resolves a function that restores the server's present state and runs the step that follows a restore. */
  createBackup(): Promise<() => Promise<void>>;
}

interface WorldOptions {
  server: ServerUnderTest;
  random: Random;
  advanceTimers(durationMs: number): void;
}

export interface Account {
  email: string;
  history: WriteHistory;
}

/** The state of one simulation run: three devices and two accounts on one server. */
export interface World extends WorldOptions {
  accounts: [Account, Account];
  devices: SimulatedDevice[];
  network: FaultyNetwork;
  /** Reaches the server without faults. */
  directClient: AxiosInstance;
  restoreBackup(): Promise<void>;
}

async function createAccount(directClient: AxiosInstance): Promise<Account> {
  const email = `${createSequentialId()}@example.com`;
  await directClient.post("/auth/signup", { email, password: PASSWORD });
  return { email, history: createWriteHistory() };
}

export async function createWorld(options: WorldOptions): Promise<World> {
  const { server, random } = options;
  const directClient = createHttpClient(server);
  const network = createFaultyNetwork(server.httpAdapter, random);
  const serverAccess = { ...server, httpAdapter: network.httpAdapter };
  return {
    ...options,
    accounts: [await createAccount(directClient), await createAccount(directClient)],
    devices: ["device A", "device B", "device C"].map(name => new SimulatedDevice(name, serverAccess)),
    network,
    directClient,
    restoreBackup: await server.createBackup(),
  };
}

export async function logIn({ directClient }: World, { email }: Account): Promise<AuthResponse> {
  const response = await directClient.post<AuthResponse>("/auth/login", { email, password: PASSWORD });
  return response.data;
}

export function getHistory({ accounts: [first, second] }: World, session: AccountSession): WriteHistory {
  return session.user.email === first.email ? first.history : second.history;
}

export function advanceTime({ devices, advanceTimers }: World, durationMs: number): void {
  devices.forEach(device => device.services.clock.advanceBy(durationMs));
  advanceTimers(durationMs);
}
