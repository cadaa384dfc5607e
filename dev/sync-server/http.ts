import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import type { Problem } from "@/shared/api";

export interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function createProblem(status: number, code: Problem["code"], detail: string): Problem {
  return { type: "about:blank", title: code, status, code, detail };
}

/** Thrown by a route to answer with a problem. */
export class ProblemError extends Error {
  readonly reply: Reply;

  constructor(status: number, code: Problem["code"], detail: string) {
    super(detail);
    this.reply = { status, body: createProblem(status, code, detail) };
  }
}

/** Settles as an axios adapter does: with the body of `reply` as JSON text, and by rejecting for an error status. */
export async function settleReply(
  config: InternalAxiosRequestConfig,
  { status, body, headers = {} }: Reply,
): Promise<AxiosResponse> {
  const response = { status, statusText: "", headers, config, data: JSON.stringify(body) ?? "" };
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(`Request failed with status code ${status}`, undefined, config, undefined, response);
  }
  return response;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}
