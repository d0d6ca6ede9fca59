import { statueById } from "@/catalogue/statues";
import { open, screen, tap } from "../support/app";

const shows = (text) => screen.queryAllByText(text).length > 0;
const headings = () => screen.getAllByRole("heading").map(({ props }) => props.children);

test("what to look for comes before the story, and the nearest station is named", async () => {
  await open("/statue/chief-worm");
  expect(await screen.findByText("Batthyány tér (M2)")).toBeVisible();
  expect(screen.getByText(/^Nearest station, 44\d m away/)).toBeVisible();
  expect(await screen.findByText(/where the Budapest story begins/)).toBeVisible();
  expect(headings().slice(1, 5)).toEqual([
    "Chief Worm",
    "Looks like",
    "Where to look",
    "The story",
  ]);
  expect([statueById.get("chief-worm").looksLike, "About 15 cm"].map(shows)).toEqual([true, true]);
});

test.each([
  ["mr-beans-teddy", "Look up"],
  ["kermit", "Look down: ground level"],
  ["susu-dragon", "May be gone"],
  ["harry-houdini", "Indoors"],
])("%s says %p", async (id, words) => {
  await open(`/statue/${id}`);
  expect(screen.getByText(words)).toBeVisible();
});

test("a statue across the Danube is not offered as near", async () => {
  await open("/statue/chief-worm");
  expect(["Sad Tank", "Pinocchio"].filter(shows)).toEqual(["Sad Tank"]);
});

test("what is not known is left out", async () => {
  await open("/statue/munich-pumuckl");
  expect(screen.getByText("Near Lenbachplatz")).toBeVisible();
  expect(["Looks like", /^Look (up|down)/, / cm$/, /^Nearest station/].filter(shows)).toEqual([]);
});

test("a statue that has gone sends nobody to search, but an earlier find can be logged", async () => {
  await open("/statue/forward-to-the-past");
  expect(["Where it stood", "Radar", "Open in walking directions"].every(shows)).toBe(true);
  const searching = ["Where to look", /search within/, "Take me there", "Couldn't find it"];
  expect(searching.filter(shows)).toEqual([]);
  await tap("Mark as found");
  await tap("Save");
  expect(screen.getByText(/^Found on/)).toBeVisible();
});

test("the page stars a statue, and notes a search that failed", async () => {
  await open("/statue/chief-worm");
  await tap("Add Chief Worm to my list");
  await tap("Couldn't find it");
  await open("/statue/chief-worm");
  expect(screen.getByLabelText("Remove Chief Worm from my list")).toBeVisible();
  expect(screen.getByText(/^Couldn't find it on/)).toBeVisible();
});

test('"Take me there" opens the directions', async () => {
  const app = await open("/statue/chief-worm");
  await tap("Take me there");
  expect(app.getPathname()).toBe("/statue/chief-worm/go");
});

test("a photograph takes the large place, with its credit", async () => {
  const credit = jest.replaceProperty(statueById.get("kermit"), "photoCredit", "Own photo, CC0");
  await open("/statue/kermit");
  const pictures = screen.root.findAll(({ type }) => type === "Image");
  expect([
    shows("Own photo, CC0"),
    pictures.some(({ props }) => props.style.width === 256),
  ]).toEqual([true, true]);
  credit.restore();
});
