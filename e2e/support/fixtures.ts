import { expect, test as baseTest, type BrowserContextOptions } from "@playwright/test";
import { createDevice, type Device } from "./device";
import { getServiceUrls } from "./serviceUrls";
import { START_TIME_MS } from "./time";

interface Options {
  /** Gives devices the real time, for a test that shows a time from the server, such as a share's expiry. */
  usesRealTime: boolean;
  /** Matches the console errors and uncaught exceptions that the test causes on purpose. Any other one fails it. */
  expectedErrorPattern: RegExp | undefined;
}

interface Fixtures {
  /** Opens another device. `options` override the configured ones, such as `locale`. */
  openDevice(options?: BrowserContextOptions): Promise<Device>;
  /** The device that owns the `page` fixture. */
  device: Device;
}

export const test = baseTest.extend<Options & Fixtures>({
  usesRealTime: [false, { option: true }],
  expectedErrorPattern: [undefined, { option: true }],

  openDevice: async ({ browser, usesRealTime, expectedErrorPattern }, provide) => {
    const devices: Device[] = [];
    // One offset keeps the clocks of a test's devices equal, so the later of two edits has the later `updatedAt`.
    const clockOffsetMs = START_TIME_MS - Date.now();

    await provide(async options => {
      const context = await browser.newContext({ baseURL: getServiceUrls().appUrl, ...options });
      if (!usesRealTime) {
        await context.clock.setSystemTime(Date.now() + clockOffsetMs);
      }
      const device = await createDevice(context);
      devices.push(device);
      return device;
    });

    const unexpectedErrors = devices
      .flatMap(device => device.errorMessages)
      .filter(message => !expectedErrorPattern?.test(message));
    expect.soft(unexpectedErrors, "console errors and uncaught exceptions").toEqual([]);
    await Promise.all(devices.map(device => device.close()));
  },
  device: async ({ openDevice }, provide) => provide(await openDevice()),
  context: ({ device }, provide) => provide(device.page.context()),
  page: ({ device }, provide) => provide(device.page),
});
