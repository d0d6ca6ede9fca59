import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "./test";

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
  expect(found).toEqual([]);
}

/** Controls too small for a thumb, and text that runs out of its box or off the screen. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
    const small = shown("button, input, textarea").filter(
      ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    const cut = shown(".words:not(.clamped)").filter(
      (words) =>
        words.scrollWidth > words.clientWidth + 1 ||
        (words.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(words)),
    );
    return [
      ...small.map((control) => `Too small: ${control.ariaLabel}`),
      ...cut.map((words) => `Cut off: ${words.textContent}`),
    ];
  });
