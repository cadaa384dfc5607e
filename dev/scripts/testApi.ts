import { API_DIRECTORY, readEnvironment } from "./environment";
import { checkServerPrerequisites } from "./prerequisites";
import { runScript } from "./runScript";

void runScript(async supervisor => {
  const environment = readEnvironment();
  await checkServerPrerequisites(environment);
  await supervisor.runCommand({
    name: "go test",
    executable: "go",
    args: ["-C", API_DIRECTORY, "test", "-race", "./...", ...process.argv.slice(2)],
    variables: environment,
  });
});
