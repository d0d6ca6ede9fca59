import { act } from "expo-router/testing-library";
import { press, open, screen, tap, wait } from "../support/app";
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

test("a double tap opens a screen once, and another statue opens on top", async () => {
  const app = await open("/statue/chief-worm");
  const radar = screen.getByLabelText("Radar");
  act(() => [1, 2].forEach(() => press(radar)));
  await tap("Back");
  expect(app.getPathname()).toBe("/statue/chief-worm");

  press(screen.getAllByLabelText(/ m · /)[0]);
  await wait();
  expect(app.getPathname()).not.toBe("/statue/chief-worm");
  await tap("Back");
  expect(app.getPathname()).toBe("/statue/chief-worm");
});
