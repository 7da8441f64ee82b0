import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PORT = Number(process.env.DEMO_PORT ?? 8137);

function findChromium(): string {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)),
    );
  // The last is for the error that names it, which only a test that needs a browser meets.
  return (
    process.env.CHROMIUM_PATH ??
    onPath.find((file) => existsSync(file)) ??
    "chromium (install it, or set CHROMIUM_PATH)"
  );
}

export default defineConfig({
  testDir: "tests/browser",
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 240_000,
  // The demo's radio takes real time: a lamp that is not heard is waited for 9 s.
  expect: { timeout: 25_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 25_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "journeys", testMatch: "*.spec.ts" },
    { name: "gallery", testMatch: "gallery.ts" },
    { name: "bench", testDir: "tests/bench", testMatch: "*.bench.ts" },
  ],
  webServer: { command: `node scripts/serve-demo.js ${PORT}`, port: PORT },
});
