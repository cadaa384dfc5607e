import WebSocket from "ws";
import { createHttpClient } from "@/shared/api";
import { createProduct, createWater, createWaters, EARLIER, LATER, NOW } from "@/shared/sync/__tests__/testRecords";
import { createSequentialId } from "../../fakes/sequentialId";
import { SERVER_START_TIMEOUT_MS } from "../../scripts/testServer";
import { startGoServerUnderTest } from "../../simulation/goServerUnderTest";
import { createInMemoryServerUnderTest } from "../../simulation/inMemoryServerUnderTest";
import type { ServerUnderTest } from "../../simulation/world";

const PASSWORD = "correct horse";

describe.each([
  ["in-memory", async () => ({ ...createInMemoryServerUnderTest(), stop: async () => {} })],
  ["Go", async () => ({ ...(await startGoServerUnderTest()), openWebSocket: (url: string) => new WebSocket(url) })],
])("the %s server", (_name, startServer) => {
  let server: ServerUnderTest & { stop(): Promise<void> };
  let email: string;
  let token: string;

  function createClient(bearerToken = token) {
    const headers = { Authorization: `Bearer ${bearerToken}` };
    return createHttpClient(server).create({ headers, validateStatus: () => true });
  }

  function sendCredentials(url: string, credentials: { email?: string; password?: string } = {}) {
    return createClient().post(url, { email, password: PASSWORD, ...credentials });
  }

  async function pushChanges(...changes: unknown[]) {
    return (await createClient().post("/sync/push", { changes })).data;
  }

  async function pullChanges(params: { since?: string; limit?: number } = {}, bearerToken = token) {
    return (await createClient(bearerToken).get("/sync/pull", { params })).data;
  }

  function openEventSocket(socketToken: string) {
    const socket = server.openWebSocket(`${server.apiBaseUrl.replace("http", "ws")}/sync/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: socketToken }));
    return {
      closeCode: new Promise(resolve => (socket.onclose = event => resolve(event.code))),
      readEvent: () => new Promise(resolve => (socket.onmessage = event => resolve(JSON.parse(event.data)))),
    };
  }

  beforeAll(async () => {
    server = await startServer();
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop());

  beforeEach(async () => {
    email = `${createSequentialId()}@example.com`;
    ({ token } = (await sendCredentials("/auth/signup")).data);
  });

  test("trims an email and compares it without case", async () => {
    const credentials = { email: ` ${email.toUpperCase()} ` };

    expect(await sendCredentials("/auth/signup", credentials)).toMatchObject({
      status: 409,
      data: { code: "email_taken" },
    });
    expect(await sendCredentials("/auth/login", credentials)).toMatchObject({ status: 200, data: { user: { email } } });
  });

  test.each([
    ["/auth/signup", { email: "ada" }, 400, "invalid_email"],
    ["/auth/signup", { email: "ada@example.com", password: "short" }, 400, "invalid_password"],
    ["/auth/login", { password: "wrong password" }, 401, "invalid_credentials"],
    ["/auth/login", { email: "unknown@example.com" }, 401, "invalid_credentials"],
  ])("answers %s with %j by %i %s", async (url, credentials, status, code) => {
    expect(await sendCredentials(url, credentials)).toMatchObject({ status, data: { code } });
  });

  test("keeps both tokens of a refreshed session valid until its logout", async () => {
    const { token: newToken } = (await createClient().post("/auth/refresh")).data;
    expect(await pullChanges()).toMatchObject({ changes: [] });

    expect(await createClient(newToken).post("/auth/logout")).toMatchObject({ status: 204 });

    expect(await pullChanges()).toMatchObject({ status: 401, code: "unauthorized" });
  });

  test("tells the other sessions of a deleted account", async () => {
    const { token: otherToken } = (await sendCredentials("/auth/login")).data;

    expect(await createClient().delete("/account")).toMatchObject({ status: 204 });

    expect(await pullChanges({}, otherToken)).toMatchObject({ status: 401, code: "account_deleted" });
  });

  test("applies only a later version, and otherwise returns the stored record", async () => {
    const versions = [NOW, EARLIER, NOW, LATER].map((updatedAt, index) =>
      createWater("a", { updatedAt, ml: index + 1 }),
    );
    const superseded = { status: "superseded", record: versions[0].record };

    expect(await pushChanges(...versions)).toEqual({
      results: [{ status: "applied" }, superseded, superseded, { status: "applied" }],
    });
    expect(await pullChanges()).toMatchObject({ changes: [versions[3]] });
  });

  test("changes nothing for a repeated push", async () => {
    await pushChanges(createWater("a"));
    const { cursor } = await pullChanges();

    await pushChanges(createWater("a"));

    expect(await pullChanges({ since: cursor })).toEqual({ changes: [], cursor, hasMore: false });
  });

  test("rejects invalid changes with the stored record, and applies the others", async () => {
    await pushChanges(createWater("a"));

    const { results } = await pushChanges(
      createWater("a", { ml: 3001, updatedAt: LATER }),
      { ...createWater("b"), type: "weightEntry" },
      createProduct("c", { name: "Oat\0s" }),
      createWater("d"),
    );

    const rejected = { status: "rejected", problem: { code: "invalid_record" } };
    expect(results).toMatchObject([
      { ...rejected, record: createWater("a").record },
      rejected,
      rejected,
      { status: "applied" },
    ]);
  });

  test.each([
    ["501 changes", createWaters(501)],
    ["more than 2 MiB", [createProduct("a", { name: "a".repeat(2 * 1024 * 1024) })]],
  ])("refuses a push of %s", async (_size, changes) => {
    expect(await pushChanges(...changes)).toMatchObject({ status: 413, code: "payload_too_large" });
  });

  test("pages through the records of one push, tombstones included", async () => {
    const changes = [createWater("a"), createProduct("b", { deleted: true }), createWater("c")];
    await pushChanges(...changes);

    const firstPage = await pullChanges({ limit: 2 });
    const secondPage = await pullChanges({ limit: 2, since: firstPage.cursor });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.changes, ...secondPage.changes]).toEqual(changes);
  });

  test("keeps the records of two accounts apart", async () => {
    await pushChanges(createWater("a"));

    const { token: otherToken } = (await sendCredentials("/auth/signup", { email: `other-${email}` })).data;

    expect(await pullChanges({}, otherToken)).toMatchObject({ changes: [] });
  });

  test("answers a malformed cursor with cursor_invalid", async () => {
    expect(await pullChanges({ since: "malformed" })).toMatchObject({ status: 409, code: "cursor_invalid" });
  });

  test("ends all sessions and cursors after a restore", async () => {
    await pushChanges(createWater("kept"));
    const { cursor } = await pullChanges();
    const restoreBackup = await server.createBackup();
    await pushChanges(createWater("lost"));

    await restoreBackup();

    const { token: newToken } = (await sendCredentials("/auth/login")).data;
    expect(await pullChanges()).toMatchObject({ status: 401, code: "unauthorized" });
    expect(await pullChanges({ since: cursor }, newToken)).toMatchObject({ status: 409, code: "cursor_invalid" });
    expect(await pullChanges({}, newToken)).toMatchObject({ changes: [createWater("kept")] });
  });

  test("sends a socket the cursor at once and after a push, and closes it with 4401 at logout", async () => {
    const { readEvent, closeCode } = openEventSocket(token);
    expect(await readEvent()).toEqual({ cursor: (await pullChanges()).cursor });

    const [event] = await Promise.all([readEvent(), pushChanges(createWater("a"))]);
    expect(event).toEqual({ cursor: (await pullChanges()).cursor });

    await createClient().post("/auth/logout");
    expect(await closeCode).toBe(4401);
  });

  test("closes a socket with 4401 for an invalid token", async () => {
    expect(await openEventSocket("invalid").closeCode).toBe(4401);
  });
});
