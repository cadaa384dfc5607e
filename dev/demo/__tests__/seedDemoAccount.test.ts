import { createSession, pullChanges, pushChanges } from "../../scripts/apiClient";
import { startTestServer, type TestServer } from "../../scripts/testServer";
import { DEMO_CREDENTIALS, seedDemoAccount } from "../seedDemoAccount";

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.stop());

async function seedAndPull(timestamp: string) {
  await seedDemoAccount(server.apiUrl, Date.parse(timestamp), "UTC");
  const session = await createSession(server.apiUrl, "/auth/login", DEMO_CREDENTIALS);
  const changes = await pullChanges(session);
  const entries = changes.flatMap(change => (change.type === "diaryEntry" ? [change.record] : []));
  return { session, changes, entries };
}

test("seeds 14 days of meals, none logged in the future", async () => {
  const now = "2026-05-13T06:00:00.000Z";

  const { entries } = await seedAndPull(now);

  expect(new Set(entries.map(entry => entry.date)).size).toBe(14);
  expect(entries.filter(entry => entry.loggedAt > now)).toEqual([]);
});

test("seeding again adds no record and keeps a deletion", async () => {
  const first = await seedAndPull("2026-05-13T14:00:00.000Z");
  const tombstone = { ...first.entries[0], deleted: true, updatedAt: "2026-05-13T14:30:00.000Z" };
  await pushChanges(first.session, [{ type: "diaryEntry", record: tombstone }]);

  const second = await seedAndPull("2026-05-13T15:00:00.000Z");

  expect(second.changes).toHaveLength(first.changes.length);
  expect(second.entries).toContainEqual(tombstone);
});

test("seeding on the next day completes the previous day without duplicates", async () => {
  await seedAndPull("2026-05-13T14:00:00.000Z");

  const { entries } = await seedAndPull("2026-05-14T14:00:00.000Z");

  const previousEntries = entries.filter(entry => entry.date === "2026-05-13");
  expect(new Set(previousEntries.map(entry => entry.meal)).size).toBe(4);
  expect(new Set(previousEntries.map(entry => entry.itemId)).size).toBe(previousEntries.length);
});
