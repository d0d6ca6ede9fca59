import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "./test";

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
  expect.soft(found).toEqual([]);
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
    const small = shown(
      "button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch]",
    ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
    // react-native-web gives each Text a direction, and an ellipsis when its lines are limited.
    const texts = shown("[dir=auto]:not(input, textarea)").filter(
      (text) => getComputedStyle(text).textOverflow !== "ellipsis",
    );
    if (texts.length === 0) return ["No text was found to check"];
    const cut = texts.filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 ||
        (text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text)),
    );
    return [
      ...small.map((control) => `Too small: ${control.ariaLabel}`),
      ...cut.map((text) => `Cut off: ${text.textContent}`),
    ];
  });
