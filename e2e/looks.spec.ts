import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/test";
import { doubleText, tour } from "./support/tour";

test.describe.configure({ timeout: 600_000 });
test.use({ actionTimeout: 30_000 });

const SETTLE_MS = 200;
/** One analysis can take seconds on a busy machine. */
const AXE_TWICE_MS = 15_000;

/**
 * Texts that stick out of the screen's sides or out of their own box, or that have no translation.
 * A row of tabs may go on past the side, since it scrolls.
 */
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
    const sticksOut =
      !node.closest("[data-testid=tab-row]") && (left < -1 || right > innerWidth + 1);
    if (sticksOut || overflows || untranslated) faulty.push(node.textContent);
  }
  return faulty;
}

/**
 * Texts whose top or bottom is cut off by a box that does not scroll, or that lie under something
 * else. What a scroller has moved out of view is not cut, and neither is what a floating notice
 * covers in a scroller. A text that ends in dots is judged by the lines that it shows.
 */
function findCutTexts() {
  const SLACK = 3;

  function shownPart(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const clamped = getComputedStyle(node).textOverflow === "ellipsis";
    let { top, bottom, left, right } = (clamped ? node : range).getBoundingClientRect();
    let scrolls = false;
    for (let box = node; box; box = box.parentElement) {
      const { overflowY } = getComputedStyle(box);
      if (overflowY === "visible") continue;
      const edge = box.getBoundingClientRect();
      const hides = top < edge.top - SLACK || bottom > edge.bottom + SLACK;
      const isScroller = overflowY === "auto" || overflowY === "scroll";
      if (hides && !isScroller) return { cut: true };
      // A scroller squeezed below a line of its text can never show it.
      if (isScroller && edge.height < parseFloat(getComputedStyle(node).fontSize))
        return { cut: true };
      scrolls ||= isScroller;
      [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
      [left, right] = [Math.max(left, edge.left), Math.min(right, edge.right)];
      if (bottom - top < 2 * SLACK || right <= left) return null;
    }
    return { top, bottom, left, right, scrolls };
  }

  function isCovered(node, { top, bottom, left, right, scrolls }) {
    const inset = Math.min(parseFloat(getComputedStyle(node).fontSize), bottom - top) / 3;
    return [top + inset, bottom - inset].some((y) => {
      const above = document.elementFromPoint((left + right) / 2, y);
      if (!above) return true;
      if (above.contains(node) || node.contains(above)) return false;
      if (above.closest("[data-testid=tap-catch]")) return false;
      return !(scrolls && above.closest("[data-testid=floating-notices]"));
    });
  }

  const faulty = [];
  for (const node of document.querySelectorAll("[dir=auto]:not(input, textarea)")) {
    const hidden = !node.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (hidden || !node.textContent.trim() || node.closest("[inert], [aria-hidden=true]")) continue;
    const part = shownPart(node);
    if (part?.cut) faulty.push(`cut: ${node.textContent}`);
    else if (part && isCovered(node, part)) faulty.push(`covered: ${node.textContent}`);
  }
  return faulty;
}

/** Words that go on in the next line. */
function findBrokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const faulty = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{L}+/gu)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const tops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (tops.size > 1) faulty.push(`broken: ${word}`);
    }
  }
  return faulty;
}

/** At 200%, a long word can be wider than a small phone. */
async function findFaults(page, percent = 100) {
  const checks = [findFaultyTexts, findCutTexts, ...(percent === 100 ? [findBrokenWords] : [])];
  return (await Promise.all(checks.map((check) => page.evaluate(check)))).flat();
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** A state's first frames may lack what later covers it, or show a sheet that is still sliding. */
async function expectNone(page, state, find, timeout = 3000) {
  await page.waitForTimeout(SETTLE_MS);
  await expect
    .configure({ soft: true })
    .poll(() => find(page), { message: state, timeout })
    .toEqual([]);
}

test("the clipping check finds a text that is cut, covered or broken, but not one that scrolls", async ({
  page,
}) => {
  await page.setContent(`<!doctype html><body style="font-size: 20px">
    <div style="height: 12px; overflow: hidden"><div dir="auto">Halved</div></div>
    <div style="height: 30px; overflow: auto"><div dir="auto">One</div><div dir="auto">Two</div></div>
    <div dir="auto">Below</div>
    <button style="position: relative; top: -14px; width: 100%; height: 30px"></button>
    <div dir="auto" style="width: 60px; overflow-wrap: anywhere">A bookmobile</div>`);
  expect(await findFaults(page)).toEqual(["cut: Halved", "covered: Below", "broken: bookmobile"]);
});

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("no screen has a serious accessibility fault", async ({ page }) => {
      await tour(page, "/", "en", (name) =>
        expectNone(page, name, findSeriousViolations, AXE_TWICE_MS),
      );
    });
  });
}

for (const [locale, percent] of [
  ["en", 100],
  ["fi", 100],
  ["fi", 200],
  ["pl", 200],
]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test(`no text is cut off, covered or untranslated on a small phone with text at ${percent}%`, async ({
      page,
    }) => {
      if (percent === 200) await doubleText(page);
      await tour(page, "/", locale, (name) =>
        expectNone(page, name, () => findFaults(page, percent)),
      );
    });
  });
}
