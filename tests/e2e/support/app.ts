import { skipOnboarding } from "./records";

/** Opens a route as a returning user would find the app. */
export async function open(page, path = "/") {
  await skipOnboarding(page);
  await page.goto(path);
}

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" });

export const tap = (scope, name) => button(scope, name).click();

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Text on the screen in front; the screens behind it stay in the page. */
export const text = (scope, wanted) =>
  scope.getByText(wanted, { exact: typeof wanted === "string" }).filter({ visible: true });
