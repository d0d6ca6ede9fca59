import { expect, test } from "bun:test";
import { coordinatesOf, walkingDirectionsLink } from "../src/geo/directionsLink";

const statue = { title: "Cat & Mouse (II)", lat: 47.5, lon: 19.04 };

test("a directions link holds the destination and the walking mode, and nothing else", () => {
  expect(walkingDirectionsLink(statue, "ios")).toBe(
    "https://maps.apple.com/?daddr=47.5,19.04&dirflg=w",
  );
  for (const platform of ["android", "web"])
    expect(walkingDirectionsLink(statue, platform)).toBe(
      "https://www.google.com/maps/dir/?api=1&destination=47.5,19.04&travelmode=walking",
    );
});

test("coordinates keep their sign and never use an exponent", () => {
  expect(coordinatesOf({ lat: -33.8567844, lon: 0.0000001 })).toBe("-33.856784,0");
});
