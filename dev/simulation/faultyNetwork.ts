import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from "axios";
import { createNetworkError, settleReply, type Reply } from "../sync-server/http";
import type { Random } from "./random";

const INJECTED_REPLIES: Reply[] = [
  ...[400, 401, 403, 408, 413, 413, 413, 500, 502, 503].map(status => ({ status })),
  { status: 429, headers: { "retry-after": "20" } },
  { status: 200, body: "<html>Sign in to this Wi-Fi network</html>" },
];

/** A request on its way to the server or, once `response` is set, the response on its way back. */
interface Message {
  request: InternalAxiosRequestConfig;
  response?: Promise<AxiosResponse>;
  settle(response: Promise<AxiosResponse>): void;
}

/** Holds each request and response until the simulation moves it, so they interleave with everything else. */
export interface FaultyNetwork {
  httpAdapter: AxiosAdapter;
  isIdle(): boolean;
  deliverMessage(): Promise<void>;
  loseMessage(): void;
  /** Answers a request, or replaces a response, with an error status or a captive portal's page. */
  injectReply(): void;
  /** Sends an earlier push to the server again. */
  duplicatePush(): Promise<void>;
}

export function createFaultyNetwork(serverAdapter: AxiosAdapter, random: Random): FaultyNetwork {
  const messages: Message[] = [];
  const pushRequests: InternalAxiosRequestConfig[] = [];

  function takeMessage(): Message | undefined {
    return messages.splice(random.nextInteger(0, messages.length - 1), 1)[0];
  }

  /** Resolves once the server has answered. The device's abort signal cannot recall a request that was sent. */
  async function sendToServer(request: InternalAxiosRequestConfig): Promise<Pick<Message, "response">> {
    const params =
      request.url === "/sync/pull" ? { ...request.params, limit: random.pickItem([2, 10, 2000, 2000]) } : {};
    const response = serverAdapter({ ...request, params, signal: undefined });
    await Promise.allSettled([response]);
    return { response };
  }

  return {
    httpAdapter(request) {
      if (request.url === "/sync/push") {
        pushRequests.push(request);
      }
      return new Promise(resolve => messages.push({ request, settle: resolve }));
    },
    isIdle: () => messages.length === 0,
    async deliverMessage() {
      const message = takeMessage();
      const response = message?.response;
      if (response) {
        message.settle(response);
      } else if (message) {
        messages.push({ ...message, ...(await sendToServer(message.request)) });
      }
    },
    loseMessage() {
      const message = takeMessage();
      message?.settle(Promise.reject(createNetworkError(message.request)));
    },
    injectReply() {
      const message = takeMessage();
      message?.settle(settleReply(message.request, random.pickItem(INJECTED_REPLIES)));
    },
    async duplicatePush() {
      if (pushRequests.length > 0) {
        await sendToServer(random.pickItem(pushRequests));
      }
    },
  };
}
