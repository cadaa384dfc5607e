// Globals of Metro and Hermes. Expo's own declarations are not used, because they also add DOM types and web styles.
import type { RequireContext } from "expo-router";

declare global {
  interface NodeRequire {
    context: NodeJS.Require["context"];
  }

  namespace NodeJS {
    interface Require {
      context(directory: string): RequireContext;
    }
    interface ProcessEnv {
      EXPO_PUBLIC_API_URL?: string;
    }
    interface Process {
      env: ProcessEnv;
    }
  }

  var process: NodeJS.Process;
  var TextEncoder: new () => { encode(text: string): Uint8Array };
}
