import axios, { isAxiosError, type AxiosInstance } from "axios";
import type { Services } from "@/shared/services";
import type { Problem } from "./types";

const REQUEST_TIMEOUT_MS = 30_000;

/** Creates a client that sends no token. A signed-in user's client is `AccountSession.httpClient`. */
export function createHttpClient(services: Pick<Services, "apiBaseUrl" | "httpAdapter">): AxiosInstance {
  return axios.create({ baseURL: services.apiBaseUrl, adapter: services.httpAdapter, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the `code` of the server's problem response, or undefined for any other error. */
export function getProblemCode(error: unknown): Problem["code"] | undefined {
  return isAxiosError<Problem | undefined>(error) ? error.response?.data?.code : undefined;
}

/** Reports whether a request ended without a response, through a network error or a timeout. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}
