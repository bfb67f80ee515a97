import { test as base, expect } from "@playwright/test";

/** Every test also fails if a request leaves the origin or an error is logged. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      context.on("request", (request) => {
        const url = new URL(request.url());
        if (url.protocol !== "data:" && url.origin !== baseURL) {
          faults.push(`Request to ${url}`);
        }
      });
      context.on("console", (message) => {
        if (message.type() === "error") {
          faults.push(`Logged: ${message.text()} (${message.location().url})`);
        }
      });
      context.on("weberror", (error) =>
        faults.push(`Thrown: ${error.error().stack}`)
      );
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
