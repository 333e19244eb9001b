import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { launchChromium, type BrowserOptions } from "./chromium";
import { seedStorage, type Seed } from "./storage";

export { expect };

interface AppOptions extends BrowserOptions, Seed {
  /** Runs in the page before the app does, to fake a browser feature. */
  readonly initScript?: string | (() => void);
}

/**
 * `openApp` starts Chromium and returns the app's page. Calling it again in a
 * test restarts the browser on the same profile. Any request to another origin,
 * or any uncaught error, fails the test.
 */
export const test = base.extend({
  openApp: async ({ baseURL }, provide) => {
    const profile = mkdtempSync(join(tmpdir(), "leg-angle-profile-"));
    const faults = [];
    let context;

    await provide(async (options: AppOptions = {}) => {
      await context?.close();
      context = await launchChromium(profile, options);
      context.setDefaultTimeout(30_000);
      context.on("weberror", (error) => faults.push(error.error().stack));
      context.on("request", (request) => {
        const url = request.url().replace(/^blob:/, "");
        if (!url.startsWith(baseURL) && !url.startsWith("data:")) {
          faults.push(`Request to ${url}`);
        }
      });
      // The page's own policy stops most such requests before they are made.
      context.on("console", (message) => {
        if (/Content Security Policy/.test(message.text()))
          faults.push(message.text());
      });
      const [page] = context.pages();
      await seedStorage(page, baseURL, options);
      if (options.initScript) await page.addInitScript(options.initScript);
      await page.goto(baseURL);
      return page;
    });

    await context?.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
    expect(faults).toEqual([]);
  },
});

export const button = (page, name) =>
  page.getByRole("button", { name, exact: true });

export const openTab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).click();
