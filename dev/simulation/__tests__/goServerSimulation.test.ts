import { SERVER_START_TIMEOUT_MS } from "../../scripts/testServer";
import { startGoServerUnderTest, type GoServerUnderTest } from "../goServerUnderTest";
import { runSimulation } from "../runSimulation";

let server: GoServerUnderTest;

beforeAll(async () => {
  server = await startGoServerUnderTest();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

function openWebSocket(): never {
  throw new Error("The devices rely on their poll in this simulation.");
}

test.each([1, 2, 3])("three devices and the Go server converge on the last writes with seed %i", async seed => {
  await expect(runSimulation({ ...server, openWebSocket }, seed)).resolves.toBeUndefined();
});
