import { badges } from "@/catalogue/badges";
import { statues } from "@/catalogue/statues";
import { launch, open, screen, settle, tap } from "../support/app";
import { answerDialog } from "../support/fakes/alerts";
import { storedPhotos } from "../support/fakes/fileSystem";
import { locationUse } from "../support/fakes/location";
import { photoOf, seedRecords, storedRecords } from "../support/records";

const inPlace = statues.filter(({ status }) => status === "ACTIVE");
const tileLabels = () =>
  screen.getAllByLabelText(/, \d+ \w+ \d{4}/).map(({ props }) => props.accessibilityLabel);

describe("onboarding", () => {
  test("shows three cards, then asks for location, on the first launch only", async () => {
    await launch();
    expect(screen.getByText("Tiny statues, hidden in plain sight")).toBeVisible();
    expect(screen.queryByLabelText("My Finds")).toBeNull();
    expect(screen.getByLabelText("My Finds", { includeHiddenElements: true })).toBeOnTheScreen();
    await tap("Next");
    expect(screen.getByText(/never sent to a server/)).toBeVisible();
    await tap("Next");
    expect(screen.getByText(/no tie to Mihály Kolodko/)).toBeVisible();
    expect(locationUse().prompts).toBe(0);
    await tap("Continue");
    expect(locationUse().prompts).toBe(1);
    expect(storedRecords().settings.onboardingDone).toBe(true);

    await launch();
    expect(screen.queryByLabelText("Skip")).toBeNull();
    expect(screen.getByLabelText("My Finds")).toBeVisible();
  });

  test("Skip asks for nothing, and a link still reaches its target", async () => {
    const app = await launch("/statue/chief-worm");
    await tap("Skip");
    expect(app.getPathname()).toBe("/statue/chief-worm");
    expect(screen.getByLabelText("Mark as found")).toBeVisible();
    expect(locationUse().prompts).toBe(0);
  });
});

test("check 1: a fresh install has no finds, and every badge is locked", async () => {
  const app = await launch();
  await tap("Skip");
  expect(app.getPathname()).toBe("/");
  await tap("My Finds");
  expect(screen.getByText("No finds yet. Open the map and start hunting.")).toBeVisible();
  await tap("Badges");
  expect(screen.getAllByLabelText(/, locked\. 0\//)).toHaveLength(badges.length);
  expect(screen.queryByText(/^Earned/)).toBeNull();
});

test("badges show their date or their progress", async () => {
  seedRecords({
    finds: inPlace.slice(0, 7).map(({ id }) => id),
    badges: [{ badgeId: "first-find", earnedAt: "2024-05-04T12:00:00.000Z" }],
  });
  await open("/badges");
  expect(screen.getByText(`1/${badges.length}`)).toBeVisible();
  expect(screen.getByText("Earned 4 May 2024")).toBeVisible();
  expect(screen.getByText("7/10 statues")).toBeVisible();
});

test("My Finds is newest first, with totals, and leads to each statue", async () => {
  const photos = [photoOf("diver", 1), photoOf("diver", 2)];
  seedRecords({
    finds: [
      { statueId: "chief-worm", foundAt: "2023-12-31", photos: [photoOf("chief-worm", 3)] },
      { statueId: "diver", foundAt: "2024-03-01", photos },
      { statueId: "ushanka", foundAt: "2024-01-01" },
    ],
  });
  const app = await open("/finds");
  expect(tileLabels()).toEqual([
    "The Diver and the Key, 1 Mar 2024, 2 photos",
    "Ushanka, 1 Jan 2024, Removed/Stolen",
    "Chief Worm, 31 Dec 2023, 1 photo",
  ]);
  for (const total of [`2/${inPlace.length}`, "3 photos", "plus 1 no longer in place"])
    expect(screen.getByText(total)).toBeVisible();
  const inBudapest = inPlace.filter(({ regionType }) => regionType === "CAPITAL");
  expect(screen.getByText(`2/${inBudapest.length} in Budapest`)).toBeVisible();
  const gone = statues.length - inPlace.length;
  expect(
    screen.getByText(`${gone} removed or stolen, not counted`, { exact: false }),
  ).toBeVisible();
  await tap(/^Ushanka, \d/);
  expect(app.getPathname()).toBe("/statue/ushanka");
});

test("an archived find can still be read and deleted", async () => {
  const lost = { statueId: "lost", statueTitle: "Lost Statue", note: "Seen once" };
  seedRecords({ finds: ["diver", { ...lost, photos: [photoOf("lost", 1)] }] });
  await open("/finds");
  expect(screen.getByText("Archived")).toBeVisible();
  await tap(/^Lost Statue, \d/);
  expect(screen.getByText("Seen once")).toBeVisible();
  expect(screen.getByLabelText("View photo 1")).toBeVisible();

  await tap("Delete find");
  await answerDialog("Delete");
  await settle();
  expect(screen.queryByText("Archived")).toBeNull();
  expect(Object.keys(storedRecords().finds)).toEqual(["diver"]);
  expect(storedPhotos()).toEqual([]);
});
