import type { Locator, Page } from "@playwright/test";

interface Place {
  x: number;
  y: number;
}

export async function middleOf(locator: Locator): Promise<Place> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves real touch points, each from one place to another. Returns the way to lift them. */
export async function slideFingers(page: Page, ...fingers: [from: Place, to: Place][]) {
  const browser = await page.context().newCDPSession(page);
  const touch = async (type: "touchStart" | "touchMove", part: number) => {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
    await browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  };
  await touch("touchStart", 0);
  // Gathering speed and slowing to a halt, as a finger that means to stop there does.
  const ease = (t: number) => t ** 3 * (10 - 15 * t + 6 * t ** 2);
  for (let step = 1; step <= 30; step++) await touch("touchMove", ease(step / 30));
  return () => browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

declare global {
  interface Window {
    nextClickAfterMs?: number;
  }
}

/**
 * Runs in the page. A script taps faster than anyone can read, which the app would take for double
 * taps. This stamps clicks a second apart, or `nextClickAfterMs` apart once that is set.
 */
export function stampClicksApart(): void {
  let value = 0;
  function stamp(click: Event) {
    value += window.nextClickAfterMs ?? 1000;
    delete window.nextClickAfterMs;
    Object.defineProperty(click, "timeStamp", { value });
  }
  addEventListener("click", stamp, { capture: true });
}
