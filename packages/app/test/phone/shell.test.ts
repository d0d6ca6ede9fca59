import { open, screen, tap } from "../support/app";
import { setOnline } from "../support/fakes/network";

test("the header follows the connection", async () => {
  await open("/more");
  expect(screen.getByText("Online")).toBeVisible();
  await setOnline(false);
  expect(screen.getByText("Offline")).toBeVisible();
});

test("an unknown link explains itself and leads to the map", async () => {
  const app = await open("/no/such/page");
  expect(screen.getByText("This page is not in the guide")).toBeVisible();
  await tap("Open the map");
  expect(app.getPathname()).toBe("/");
});
