import { act } from "expo-router/testing-library";
import { launch, open, press, screen, tap, wait } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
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

test("a second tap within 250 ms does not press what the first one brought", async () => {
  await launch();
  await tap("Next");
  await tap("Next");
  await tap("Continue", 250);
  expect(screen.getByLabelText("Continue")).toBeVisible();
  await tap("Continue", 250);
  expect(screen.queryByLabelText("Continue")).toBeNull();
});

test("a double tap answers one system dialog, and the next is asked again", async () => {
  await open("/more");
  await tap("Delete all my data");
  await answerDialog("Continue");
  await answerDialog("Delete everything", 200);
  await answerDialog("Cancel");
  expect(screen.getByLabelText("Delete all my data")).toBeVisible();
});
