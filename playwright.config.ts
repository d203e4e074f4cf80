import { defineConfig } from "@playwright/test";
import { PHONE } from "./e2e/support/app";
import { chromiumPath, QUIET_FLAGS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: { executablePath: chromiumPath(), args: QUIET_FLAGS } },
});
