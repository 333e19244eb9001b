import { defineConfig } from "@playwright/test";

const port = process.env.PORT ?? "8090";
const url = `http://127.0.0.1:${port}/`;

export default defineConfig({
  // Live measuring can keep two cores busy, but most tests spend their time waiting.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  expect: { timeout: 30_000 },
  use: { baseURL: url },
  projects: [
    { name: "e2e", testDir: "e2e", timeout: 180_000 },
    { name: "bench", testDir: "bench", timeout: 1_800_000, workers: 1 },
  ],
  webServer: {
    command: "npm run web",
    env: { PORT: port },
    url,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
