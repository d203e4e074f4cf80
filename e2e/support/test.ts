import { test as base, expect } from "@playwright/test";
import { serveBuild } from "../../scripts/static-host";
import { startSimulator } from "../../simulator/simulator";

/** Serves the web build, offers a Sierra simulator, and fails any test in which the page throws. */
export const test = base.extend({
  host: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const host = await serveBuild();
      await provide(host);
      host.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ host }, provide) => provide(host.url),
  async sierra({ host: _host }, provide) {
    const simulator = await startSimulator();
    await provide(simulator);
    await simulator.close();
  },
  async page({ page }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
