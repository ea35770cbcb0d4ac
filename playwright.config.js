const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const REFERENCE_PORT = PORT + 1;
const REFERENCE_WEB_DIRECTORY = process.env.REFERENCE_WEB_DIRECTORY;

function createServerConfig(port, directory) {
  return { command: `node scripts/servePreview.mjs ${port} "${directory}"`, port };
}

const webServer = [createServerConfig(PORT, "dev/dist")];
if (REFERENCE_WEB_DIRECTORY) {
  webServer.push(createServerConfig(REFERENCE_PORT, REFERENCE_WEB_DIRECTORY));
}

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "dot",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  webServer,
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.js" },
    {
      name: "benchmark",
      testDir: "scripts/benchmark",
      testMatch: "index.js",
      timeout: 0,
      use: { actionTimeout: 120_000, navigationTimeout: 120_000 },
      metadata: { referenceOrigin: `http://127.0.0.1:${REFERENCE_PORT}` },
    },
  ],
});
