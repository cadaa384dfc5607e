interface ServiceUrls {
  appUrl: string;
  apiUrl: string;
  inboxUrl: string;
}

/** Passes `urls` from the global setup to the worker processes, which inherit its environment. */
export function setServiceUrls(urls: ServiceUrls): void {
  process.env.E2E_SERVICE_URLS = JSON.stringify(urls);
}

export function getServiceUrls(): ServiceUrls {
  return JSON.parse(process.env.E2E_SERVICE_URLS!);
}
