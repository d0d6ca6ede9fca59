import statuesJson from "@statue-hunt/catalogue/data/statues.json";

/** Loads with the detail page. The map reads the same statues without these, which is half the size. */
export const descriptionById = new Map(statuesJson.map(({ id, description }) => [id, description]));
