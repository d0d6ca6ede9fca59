import districtsJson from "@statue-hunt/catalogue/data/districts.json";
import statuesJson from "@statue-hunt/catalogue/data/mapStatues.json";
import type { District, Statue } from "@statue-hunt/core/catalogue/types";

// The catalogue's build has checked these files, so the app spends no launch time on it.
export const statues = statuesJson as Statue[];
export const districts = districtsJson as District[];

export const statueById = new Map(statues.map((statue) => [statue.id, statue]));
export const districtById = new Map(districts.map((district) => [district.id, district]));
