import { fromWorld, toWorld } from "@statue-hunt/core/geo/mercator";
import { describe, expect, mock, test } from "bun:test";
import { boxAround } from "@statue-hunt/core/geo/box";
import { offsetPoint } from "@statue-hunt/core/geo/sphere";
import * as fc from "fast-check";
import { fromLonLat } from "ol/proj";
import { HALF_SIZE } from "ol/proj/epsg3857";
import { fitting, revealing } from "../../src/camera/framing";
import { CameraController } from "../../src/camera/CameraController";
import { MAX_ZOOM, projector, shifted } from "../../src/camera/projection";
import { cameraOf, poseOf, zoomedAbout } from "../../src/grid/pose";
import { HOME, phoneAt } from "../../../core/test/support/pins";

const SEED = { seed: 11 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-60, 60), lon: between(-100, 100) });
const START = { ...HOME, zoom: 14 };
const SHEET = { top: 60, bottom: 240, right: 40 };

test("the projection agrees with OpenLayers, and goes both ways", async () => {
  await fc.assert(
    fc.property(anywhere, (point) => {
      const [east, north] = fromLonLat([point.lon, point.lat]);
      const world = toWorld(point);
      expect((world.x * 2 - 1) * HALF_SIZE).toBeCloseTo(east, 3);
      expect((1 - world.y * 2) * HALF_SIZE).toBeCloseTo(north, 3);
      expect(fromWorld(world).lat).toBeCloseTo(point.lat, 9);
    }),
    SEED,
  );
});

test("a fit shows every point clear of the insets, a lone point included", async () => {
  await fc.assert(
    fc.property(fc.array(anywhere, { minLength: 1, maxLength: 4 }), (wide) => {
      const points = wide.map(({ lat, lon }) => ({ lat, lon: lon / 3 }));
      const viewport = { camera: START, width: 390, height: 900 };
      const camera = fitting(boxAround(points))(viewport, SHEET);
      expect(camera.zoom).toBeLessThanOrEqual(17);
      for (const { x, y } of points.map(projector({ ...viewport, camera }))) {
        expect(x).toBeWithin(22, 390 - SHEET.right - 22);
        expect(y).toBeWithin(SHEET.top + 44, 900 - SHEET.bottom);
      }
    }),
    SEED,
  );
});

test("a pin is revealed by the shortest pan, or by none", () => {
  expect(revealing(HOME)(phoneAt(START), SHEET).lat).toBeCloseTo(HOME.lat, 9);
  const covered = shifted(HOME, 0, 300, 14);
  const camera = revealing(covered)(phoneAt(START), SHEET);
  expect(projector(phoneAt(camera))(covered).y).toBeWithin(400, 700 - SHEET.bottom);
  expect(camera.lon).toBeCloseTo(HOME.lon, 9);
});

test("a pinch keeps the ground under the fingers still, also at the zoom limits", async () => {
  await fc.assert(
    fc.property(between(-5, 9), between(-190, 190), between(-340, 340), (steps, x, y) => {
      const ground = shifted(START, x, y, START.zoom);
      const camera = cameraOf(zoomedAbout(poseOf(START), steps, { x, y }));
      const after = projector({ camera, width: 0, height: 0 })(ground);
      expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(0.01);
      expect(camera.zoom).toBeLessThanOrEqual(MAX_ZOOM);
    }),
    SEED,
  );
});

describe("the pilot", () => {
  const NEARBY = offsetPoint(HOME, 400, 0);

  function fly(start = START) {
    const controller = new CameraController(
      start,
      { width: 390, height: 700 },
      { top: 0, bottom: 0 },
    );
    const [drive, onRest] = [mock(), mock()];
    controller.attach(drive);
    controller.observe({ onRest, onGrab() {} });
    return { controller, onRest, last: () => drive.mock.lastCall };
  }

  test("adds up zoom taps made during a flight", () => {
    const { controller, last } = fly();
    controller.zoomBy(1);
    controller.moved({ ...START, zoom: 14.3 });
    controller.zoomBy(1);
    expect(last()[0].zoom).toBe(16);
  });

  test("jumps to a far place, and to any place under reduced motion", () => {
    const { controller, last } = fly();
    controller.flyTo(NEARBY);
    expect(last()[1]).toBeGreaterThan(0);
    controller.flyTo({ lat: 37.5, lon: 127 });
    expect(last()[1]).toBe(0);
    controller.setStill(true);
    controller.zoomBy(1);
    expect(last()[1]).toBe(0);
  });

  test("keeps its target above a sheet that opens, until the user takes over", () => {
    const { controller, last } = fly();
    controller.flyTo(NEARBY);
    controller.cover({ top: 0, bottom: 200 });
    const lifted = last();
    expect(projector(phoneAt(lifted[0]))(NEARBY).y).toBeCloseTo(250);
    controller.cover({ top: 0, bottom: 0 });
    controller.grabbed();
    controller.cover({ top: 0, bottom: 300 });
    expect(last()).toBe(lifted);
  });

  test("fits again once the real size is known, and ignores being hidden", () => {
    const { controller } = fly({ fit: boxAround([HOME, offsetPoint(HOME, 0, 3000)]) });
    const guessed = controller.camera().zoom;
    controller.resize({ width: 0, height: 0 });
    expect(controller.camera().zoom).toBe(guessed);
    controller.resize({ width: 390, height: 240 });
    expect(controller.camera().zoom).toBeLessThan(guessed - 1);
  });

  test("gives a new renderer the end of an unfinished flight", () => {
    const { controller, last } = fly();
    controller.flyTo(NEARBY, 16);
    const next = mock();
    controller.attach(next);
    expect(next).toHaveBeenCalledWith(last()[0], 0);
  });

  test("carries labels through a short pan and stretches sheets through a pinch, until it rests", () => {
    const { controller } = fly();
    const panned = { ...shifted(HOME, 100, 0, 14), zoom: 14 };
    controller.moved(panned);
    expect(controller.sceneViewport()).toMatchObject({
      camera: panned,
      labelled: { camera: START },
    });
    controller.rested(panned);
    expect(controller.sceneViewport().labelled.camera).toEqual(panned);

    controller.moved({ ...panned, zoom: 15.2 });
    expect(controller.sceneViewport().sheetZoom).toBe(14);
    controller.rested({ ...panned, zoom: 15.2 });
    expect(controller.sceneViewport().sheetZoom).toBe(15.2);
  });

  test("asks for a new scene only after a real move, and reports each rest once", () => {
    const { controller, onRest } = fly();
    const redraw = mock();
    controller.onRedraw(redraw);
    controller.moved({ ...shifted(HOME, 10, 0, 14), zoom: 14 });
    expect(redraw).toHaveBeenCalledTimes(0);
    const further = { ...shifted(HOME, 100, 0, 14), zoom: 14 };
    controller.moved(further);
    expect(redraw).toHaveBeenCalledTimes(1);
    controller.rested(further);
    controller.rested(further);
    expect(redraw).toHaveBeenCalledTimes(2);
    expect(onRest.mock.calls.map(([at]) => at.camera)).toEqual([START, further]);
  });
});
