import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Fails on a console error, an uncaught page error, or a request to another origin. */
export const test = baseTest.extend({
  pageFaults: [
    async ({ context, baseURL }, use) => {
      const previewOrigin = new URL(baseURL).origin;
      const isExternalUrl = (url) => url.origin !== previewOrigin;
      const faults = [];

      context.on("console", (message) => {
        if (message.type() === "error") faults.push(`Console error: ${message.text()}`);
      });
      context.on("weberror", (webError) => faults.push(`Page error: ${webError.error().message}`));
      await context.route(isExternalUrl, (route) => {
        faults.push(`External request: ${route.request().url()}`);
        return route.abort();
      });

      await use(faults);

      expect(faults, "console errors, page errors and external requests").toEqual([]);
    },
    { auto: true },
  ],
});
