import { expect, test } from "bun:test";
import { directions, footway, line, stopAt, street } from "./support/streets";

const start = stopAt([0, 0]);

test("a pavement takes the name of the street alongside, through a crossing and a side street", () => {
  const ways = [
    footway("0,0 0,100 12,100 12,240"),
    street("High Street", "6,-10 6,250"),
    street("Side Street", "-50,50 50,50"),
  ];
  expect(directions(ways, start, stopAt([12, 240]))).toEqual([
    "Head north along High Street, 252 m",
  ]);
});

test.each([
  ["a street too far off", street("Far Street", "40,0 40,100")],
  ["a street that begins further on", street("Later Street", "5,110 5,300")],
  ["a tunnel below", line({ highway: "primary", name: "Tunnel", tunnel: "yes" }, "5,0 5,100")],
  ["a tram stop", line({ highway: "platform", name: "Museum" }, "5,0 5,100")],
  ["a cycle route", line({ highway: "cycleway", name: "EuroVelo 6" }, "5,0 5,100")],
])("a path is not named after %s", (_, other) => {
  expect(directions([footway("0,0 0,50 0,100"), other], start, stopAt([0, 100]))).toEqual([
    "Head north along the path, 100 m",
  ]);
});

test("a promenade is named after the upper quay, though the lower one is nearer", () => {
  const lower = line({ highway: "secondary", name: "Sztehlo Gábor rakpart" }, "8,0 8,100");
  const ways = [footway("0,0 0,50 0,100"), lower, street("Bem rakpart", "-20,0 -20,100")];
  expect(directions(ways, start, stopAt([0, 100]))).toEqual([
    "Head north along Bem rakpart, 100 m",
  ]);
});

test.each([
  [{ name: "вул. Корзо", "name:en": "Korzo Street" }, "along Korzo Street"],
  [{ name: "вул. Корзо" }, "along вул. Корзо"],
  [{ name: "Váci utca", "name:en": "Váci Street" }, "along Váci utca"],
  [{ name: "Kossuth Lajos tér" }, "across Kossuth Lajos tér"],
  [{ name: "Clark Ádám tér", highway: "tertiary" }, "along Clark Ádám tér"],
])("%j is walked %s", (tags, words) => {
  const ways = [line({ highway: "pedestrian", ...tags }, "0,0 0,100")];
  expect(directions(ways, start, stopAt([0, 100]))).toEqual([`Head north ${words}, 100 m`]);
});
