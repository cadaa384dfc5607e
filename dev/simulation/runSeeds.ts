import { createInMemoryServerUnderTest } from "./inMemoryServerUnderTest";
import { runSimulation } from "./runSimulation";

/** Resolves the exit code. It stops at the first seed that fails. */
async function runSeeds(firstSeed: number, lastSeed: number): Promise<number> {
  if (!Number.isInteger(firstSeed) || !Number.isInteger(lastSeed) || lastSeed < firstSeed) {
    console.error("Usage: npm run simulate -- FIRST_SEED [LAST_SEED], as integers in ascending order.");
    return 2;
  }
  for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
    try {
      await runSimulation(createInMemoryServerUnderTest(), seed);
    } catch (error) {
      console.error(`Seed ${seed} failed.`, error);
      return 1;
    }
  }
  console.log(`Seeds ${firstSeed} to ${lastSeed} passed.`);
  return 0;
}

const [firstSeed = NaN, lastSeed = firstSeed] = process.argv.slice(2).map(Number);
void runSeeds(firstSeed, lastSeed).then(exitCode => {
  process.exitCode = exitCode;
});
