import { readFileSync } from "node:fs";

const data = (name) => JSON.parse(readFileSync(`packages/catalogue/data/${name}.json`, "utf8"));

export const statues = data("statues");
export const walks = data("walks");

export const statueOf = (id) => statues.find((statue) => statue.id === id);
