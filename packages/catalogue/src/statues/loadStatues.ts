import type { DescribedStatue, Statue } from "@statue-hunt/core/catalogue/types";
import { distanceMetres } from "@statue-hunt/core/geo/sphere";
import type { Point } from "@statue-hunt/core/geo/types";
import { formatDistance } from "@statue-hunt/core/geo/wording";
import { type ContentFolder, type Entry, indexById } from "../content/ContentFolder";
import { choosePicture, type Picture } from "../pictures/choosePicture";
import type { DistrictsById } from "./loadDistricts";
import { type StatueRecord, statueSchema } from "./statueSchema";

const MAX_METRES_FROM_CENTRE = 12_000;

/** The statues in the order of their districts, and what each one's picture is made from. */
export function loadStatues(content: ContentFolder, districts: DistrictsById) {
  const entries = content
    .filesIn("statues")
    .flatMap((file) => content.readList(file, statueSchema));
  const statues: DescribedStatue[] = [];
  const pictures: Picture[] = [];
  for (const entry of indexById(entries).values()) {
    const record = entry.value;
    const picture = choosePicture(content, entry);
    const home = districts.get(record.district);
    if (home) checkPosition(entry, home.centre);
    else entry.complain(`unknown district "${record.district}"; see districts.yaml`, "district");
    if (!home || !picture) continue;

    pictures.push(picture);
    statues.push({
      id: record.id,
      title: record.title,
      localTitle: record.localTitle,
      aliases: record.aliases,
      subject: record.subject,
      category: record.category,
      regionType: home.district.regionType,
      districtId: record.district,
      bank: home.district.bank,
      ...record.position,
      addressHint: record.address,
      spot: record.spot,
      looksLike: record.looksLike,
      level: record.level,
      heightCm: record.heightCm,
      accuracyMetres: record.accuracyMetres,
      access: record.access,
      visitorNote: record.visitorNote,
      yearInstalled: record.year,
      description: record.description,
      keywords: record.keywords,
      imageAsset: picture.asset,
      photoCredit: record.photoCredit,
      status: record.status,
      mayBeGone: record.mayBeGone && record.status === "ACTIVE",
    });
  }
  const rank = (statue: Statue) => districts.get(statue.districtId)?.district.sortOrder ?? 0;
  return { statues: statues.sort((a, b) => rank(a) - rank(b)), pictures };
}

function checkPosition({ value, complain }: Entry<StatueRecord>, centre: Point) {
  const metres = distanceMetres(value.position, centre);
  if (metres <= MAX_METRES_FROM_CENTRE) return;
  const { lat, lon } = value.position;
  const swapped = distanceMetres({ lat: lon, lon: lat }, centre) <= MAX_METRES_FROM_CENTRE;
  complain(
    swapped
      ? `latitude and longitude are swapped; write ${lon}, ${lat}`
      : `position is ${formatDistance(metres)} from the centre of ${value.district}`,
    "position",
  );
}
