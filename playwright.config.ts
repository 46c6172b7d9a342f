import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./test/browser/support/find-chromium-path";

const PREVIEW_PORT = 8099;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 4,
  reporter: "dot",
  use: {
    actionTimeout: 20_000,
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Denver",
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run serve:preview -- --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
  projects: [
    { name: "browser", testDir: "test/browser", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/browser",
      testMatch: "capture-screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    {
      name: "benchmark",
      testDir: "test/benchmarks",
      testMatch: "*.bench.ts",
      timeout: 1_800_000,
      workers: 1,
    },
  ],
});
