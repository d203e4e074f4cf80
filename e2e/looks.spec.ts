import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/test";
import { doubleText, tour } from "./support/tour";

test.describe.configure({ timeout: 600_000 });

/** Texts that stick out of the screen's sides or out of their own box, or that have no translation. */
function findFaultyTexts() {
  const faulty = [];
  for (const node of document.querySelectorAll("[dir=auto]")) {
    const skipped =
      !node.offsetParent ||
      node.closest("[inert], [role=group]") ||
      node.matches("input, textarea");
    if (skipped) continue;
    const { left, right } = node.getBoundingClientRect();
    const endsInDots = getComputedStyle(node).textOverflow === "ellipsis";
    const overflows = !endsInDots && node.scrollWidth > node.clientWidth + 1;
    const untranslated = /\[missing|%\{/.test(node.textContent);
    if (left < -1 || right > innerWidth + 1 || overflows || untranslated)
      faulty.push(node.textContent);
  }
  return faulty;
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("no screen has a serious accessibility fault", async ({ page }) => {
      await tour(page, "/", "en", async (name) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(serious, name).toEqual([]);
      });
    });
  });
}

for (const locale of ["fi", "pl"]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 720 } });

    test("no text is cut off or untranslated on a small phone with text at 200%", async ({
      page,
    }) => {
      await doubleText(page);
      await tour(page, "/", locale, async (name) => {
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(findFaultyTexts), { message: name, timeout: 3000 })
          .toEqual([]);
      });
    });
  });
}
