import { createInMemoryServerUnderTest } from "../inMemoryServerUnderTest";
import { runSimulation } from "../runSimulation";

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

test.each(SEEDS)("three devices and the in-memory server converge on the last writes with seed %i", async seed => {
  await expect(runSimulation(createInMemoryServerUnderTest(), seed)).resolves.toBeUndefined();
});
