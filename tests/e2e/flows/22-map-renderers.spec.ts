import { AxeBuilder } from "@axe-core/playwright";
import { readFileSync } from "node:fs";
import { PNG } from "pngjs";
import { HOME, pinAt, STACKED } from "../../../packages/core/test/support/pins";
import { paletteOf } from "../../../packages/map/src/guide/palette";
import { middleOf, slideFingers } from "../../../scripts/fingers";
import { button, open } from "../support/app";
import { heard, test } from "../support/mapHarness";
import { expect } from "../support/test";

const START = { ...HOME, zoom: 14 };
const PINS = [
  pinAt("Worm", 0, 0),
  pinAt("Duck", 300, 600, { category: "POP_CULTURE" }),
  pinAt("Tank", 360, 600, { category: "HISTORY" }),
  pinAt("Cube", 300, 540),
  pinAt("Car", 360, 540),
];
const zoomOf = async (page) => (await heard(page)).camera.zoom;

const data = (name) => JSON.parse(readFileSync(`packages/catalogue/data/${name}.json`, "utf8"));

async function colorAt(page, x, y) {
  const { data } = PNG.sync.read(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }));
  return `#${data.subarray(0, 3).toString("hex")}`;
}

test.use({ deviceScaleFactor: 2 });

for (const [platform, name] of [
  ["web", "the browser's map"],
  ["native", "the phone's grid"],
])
  test.describe(name, () => {
    test.use({ platform });

    test("pans and pinches under the fingers, and a drag from a pin is no tap", async ({
      page,
      showMap,
    }) => {
      await showMap({ start: START, pins: [...PINS, pinAt("Rabbit", 0, 1650)] });
      const worm = button(page, "Worm");
      const from = await middleOf(worm);
      await expect(button(page, "Rabbit")).toHaveCount(0);
      const to = { x: from.x - 100, y: from.y + 150 };
      let lift = await slideFingers(page, [from, to]);
      // The pin trails the finger only by the movement that it takes to recognise a pan.
      const lag = ({ x, y }) => Math.hypot(x - to.x, y - to.y);
      await expect.poll(() => middleOf(worm).then(lag)).toBeLessThan(25);
      await expect(button(page, "Rabbit")).toBeInViewport();
      await lift();
      await expect.poll(async () => (await heard(page)).camera.lat).toBeGreaterThan(HOME.lat);

      expect(await heard(page)).toMatchObject({ pins: [], backgroundPresses: 0, userMoves: 1 });

      const spread = (sign) => [100, 200].map((reach) => ({ x: 200, y: 300 + sign * reach }));
      lift = await slideFingers(page, spread(-1), spread(1));
      await lift();
      // Twice the span is one zoom, less the movement that it takes to recognise a pinch.
      await expect.poll(() => zoomOf(page)).toBeGreaterThan(14.6);
      expect(await zoomOf(page)).toBeLessThan(15.1);
    });

    test("opens a cluster, and tells pins, a shared spot and the ground apart", async ({
      page,
      showMap,
    }) => {
      await showMap({ start: START, pins: PINS });
      await button(page, "4 statues, zoom in").tap();
      await expect.poll(() => zoomOf(page)).toBe(17);
      await button(page, "Tank").tap();
      await expect.poll(async () => (await heard(page)).pins).toEqual([["Tank"]]);

      await showMap({ pins: STACKED });
      await page.evaluate((home) => window.map.flyTo(home, 19), HOME);
      await button(page, "3 statues on one spot, choose one").tap();
      await expect.poll(async () => (await heard(page)).pins[1]).toEqual(["Axe", "Hat", "Frog"]);
      expect((await heard(page)).backgroundPresses).toBe(0);
      await page.touchscreen.tap(60, 100);
      await expect.poll(async () => (await heard(page)).backgroundPresses).toBe(1);
    });

    test("paints the guide map in both themes, and a tap on a pin's name selects it", async ({
      page,
      showMap,
    }) => {
      const guide = { features: data("guideFeatures"), names: data("guideNames"), paths: [] };
      const midstream = { lat: 47.511, lon: 19.0427, zoom: 15 };
      const pins = [{ ...pinAt("Worm", 0, 0, { name: "Chief Worm" }), lat: 47.5095, lon: 19.04 }];
      const { width, height } = page.viewportSize();
      for (const dark of [false, true]) {
        await showMap({ start: midstream, guide, pins, dark });
        await expect
          .poll(() => colorAt(page, width / 2 + 80, height / 2))
          .toBe(paletteOf(dark).water);
        expect(await colorAt(page, width / 2 + 170, height / 2)).toBe(paletteOf(dark).town);
      }
      const { x, y } = await middleOf(button(page, "Worm"));
      await page.touchscreen.tap(x + 70, y - 4);
      await expect.poll(async () => (await heard(page)).pins).toEqual([["Worm"]]);
    });

    test("has new pins ready beyond the edge, for the start of a pan", async ({
      page,
      showMap,
    }) => {
      await showMap({ start: START, pins: PINS });
      await showMap({ pins: [...PINS, pinAt("Rabbit", 0, 1500)] });
      await expect(button(page, "Rabbit")).toBeAttached();
      await expect(button(page, "Rabbit")).not.toBeInViewport();
    });

    test("shows each category and state by its symbol, without colour", async ({
      page,
      showMap,
    }) => {
      const looks = [
        ...["FAIRY_TALE", "HISTORY", "CULTURE", "POP_CULTURE"].map((category) => ({ category })),
        { found: true },
        { gone: true },
      ];
      const outlines = [];
      for (const [index, look] of looks.entries()) {
        await showMap({ start: START, pins: [pinAt(`Pin ${index}`, 0, 0, look)] });
        const { data, width } = PNG.sync.read(await button(page, `Pin ${index}`).screenshot());
        expect(width).toBeGreaterThanOrEqual(2 * 44);
        // Every pin colour is dark and every symbol white, so this keeps shapes alone.
        outlines.push([...data].filter((_, at) => at % 4 === 1).map((green) => green > 190));
      }
      for (const [index, a] of outlines.entries())
        for (const b of outlines.slice(index + 1))
          expect(a.filter((isLight, at) => isLight !== b[at]).length).toBeGreaterThan(150);
    });
  });

test.describe("in the app", () => {
  const mapName = (page, name) => page.locator(`.map-labels [data-text="${name}"]`);

  test.use({ serviceWorkers: "block" });

  test("the pins do not wait for the guide map, which comes later if it failed at first", async ({
    page,
    context,
  }) => {
    let isReachable = false;
    await page.route(/guideMapFile/, (route) =>
      isReachable ? route.fallback() : route.abort("internetdisconnected"),
    );
    const failed = page.waitForEvent("requestfailed", (request) =>
      /guideMapFile/.test(request.url()),
    );
    await open(page);
    await failed;
    await expect(page.locator(".map-surface button").first()).toBeAttached();
    await expect(mapName(page, "Parliament")).toHaveCount(0);

    await context.setOffline(true);
    await expect(button(page, /^Map tiles unavailable offline/)).toBeVisible();
    isReachable = true;
    await context.setOffline(false);
    await expect(mapName(page, "Parliament")).toBeVisible();
  });

  test("a double tap on a pin leaves alone the button that opens under the finger", async ({
    page,
  }) => {
    const clickOnOneSpot = (target) =>
      target.dispatchEvent("click", { clientX: 200, clientY: 600, detail: 1 });
    await open(page);
    await clickOnOneSpot(page.locator('.map-surface [aria-label$="not found"]').first());
    await page.evaluate(() => (window.nextClickAfterMs = 200));
    await clickOnOneSpot(button(page, "Close"));
    await clickOnOneSpot(button(page, "Details"));
    await expect(page).toHaveURL(/\/statue\//);
  });

  test("a walk's numbered stops each have room to be tapped", async ({ page }) => {
    await open(page, "/walk/city-centre");
    await expect(mapName(page, "Danube")).toBeVisible();
    const { violations, passes } = await new AxeBuilder({ page })
      .include(".map-surface")
      .withRules("target-size")
      .analyze();
    expect(violations).toEqual([]);
    expect(passes[0].nodes.length).toBeGreaterThanOrEqual(10);
  });
});

test.describe("the browser's map", () => {
  test("works by keyboard alone, and passes axe", async ({ page, showMap }) => {
    const fix = { ...HOME, lat: 47.498, accuracyMetres: 40 };
    await showMap({ start: START, pins: PINS, fix });
    await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
    const axe = new AxeBuilder({ page }).disableRules("page-has-heading-one");
    expect((await axe.analyze()).violations).toEqual([]);

    for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);
    await expect.poll(() => zoomOf(page)).toBe(17);
    for (const key of ["Tab", "Enter", "Tab", "Space"]) await page.keyboard.press(key);
    expect((await heard(page)).pins.flat().sort()).toEqual(["Duck", "Tank"]);
    await page.keyboard.press("-");
    await expect.poll(() => zoomOf(page)).toBe(16);
  });

  test("keeps markers north to south, and the focus on its pin, as the pins change", async ({
    page,
    showMap,
  }) => {
    const labels = () =>
      page.locator(".map-surface button").evaluateAll((all) => all.map((each) => each.ariaLabel));
    const pinsWith = (norths) => Object.entries(norths).map(([id, north]) => pinAt(id, 0, north));
    await showMap({ start: START, pins: pinsWith({ Duck: 600, Worm: 0, Tank: -600 }) });
    await button(page, "Worm").focus();
    for (const norths of [
      { Worm: 0, Tank: -600, Duck: -900 },
      { Duck: 900, Frog: 600, Tank: 300, Worm: 0 },
      { Tank: 300, Worm: 0, Frog: -300 },
    ]) {
      await showMap({ pins: pinsWith(norths), selectedId: "Frog" in norths ? "Worm" : undefined });
      await expect.poll(labels).toEqual(Object.keys(norths));
      await expect(button(page, "Worm")).toBeFocused();
    }
  });

  test("shows the grid exactly where tiles are missing, until they come", async ({
    page,
    showMap,
  }) => {
    const red = new PNG({ width: 1, height: 1 });
    red.data.set([255, 0, 0, 255]);
    // Stands in for Mapbox: nothing leaves the page.
    await page.evaluate(
      (bytes) => {
        window.lastColumn = 9057;
        window.fetch = async (url) => {
          const [, column] = url.match(
            /streets-v12\/tiles\/512\/14\/(\d+)\/\d+@2x\?access_token=pk/,
          );
          return column <= window.lastColumn
            ? new Response(new Uint8Array(bytes))
            : new Response(null, { status: 404 });
        };
      },
      [...PNG.sync.write(red)],
    );
    const isStreetAt = async (x) => (await colorAt(page, x, 400)) === "#ff0000";
    const background = async () => (await heard(page)).background;

    // Ten points east of where column 9058 begins.
    const lon = ((9058 + 10 / 512) / 2 ** 14) * 360 - 180;
    await showMap({ start: { ...START, lon }, tiles: { kind: "mapbox", token: "pk.test" } });
    await expect.poll(() => isStreetAt(182)).toBe(true);
    await expect.poll(background).toBe("grid");
    expect(await isStreetAt(188)).toBe(false);
    await expect(page.getByRole("link", { name: "© Mapbox" })).toBeVisible();
    const logo = page.getByRole("link", { name: "Mapbox logo" }).locator("img");
    await expect.poll(() => logo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

    await page.evaluate(() => (window.lastColumn = Infinity));
    await expect.poll(() => isStreetAt(188)).toBe(true);
    expect(await background()).toBe("streets");

    await showMap({ tilesReachable: false });
    await expect.poll(() => isStreetAt(182)).toBe(false);
    expect(await background()).toBe("grid");
  });
});
