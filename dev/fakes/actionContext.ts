import type { ActionContext } from "@/shared/session";
import { openReplica } from "@/shared/sync";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createMemoryStorage } from "./memoryStorage";
import { createSequentialId } from "./sequentialId";

export interface FakeActionContext extends ActionContext {
  clock: FakeClock;
}

/** Returns a context with the real store over memory storage, and a clock at 2027-01-09T12:00:00.000Z in UTC. */
export function createActionContext(overrides: Partial<FakeActionContext> = {}): FakeActionContext {
  const {
    clock = createFakeClock(),
    createId = createSequentialId,
    store = openReplica(createMemoryStorage().openInstance("account"), clock).store,
  } = overrides;
  return { clock, createId, store };
}
