const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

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
  webServer: { command: `node scripts/servePreview.mjs ${PORT}`, port: PORT },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.js" },
  ],
});
