/** Validates the server's address and removes a trailing slash. A release build sends tokens over HTTPS only. */
export function parseApiBaseUrl(value: string | undefined, { allowsHttp }: { allowsHttp: boolean }): string {
  const schemes = allowsHttp ? ["https://", "http://"] : ["https://"];
  if (value === undefined || !schemes.some(scheme => value.startsWith(scheme))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${schemes.join(" or ")}, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, "");
}
