import type { Find } from "../records/schema";
import type { Logbook } from "../storage/Logbook";
import { unclaimedPhotos } from "../storage/looseFiles";
import type { Damage } from "../storage/Table";
import { EXPORT_FORMAT, EXPORT_KIND, type Manifest, manifestSchema } from "./manifest";

/** Three longer distances, logged from one sofa, would give away where the sofa is. */
const MAX_EXPORTED_METRES = 200;
/** So would shorter ones where statues stand close together, unless they are rounded. */
const ROUNDED_TO_METRES = 50;
const AT_THE_STATUE_METRES = 30;

/** A number in JSON, known by either of its ends, since the damage may be at the other. */
const JSON_NUMBER = /(?<=": ?)\d[\d.]{0,24}|\d[\d.]{0,24}(?=,"|\})/g;

function exportedMetres({ foundWithinMetres: metres }: Find): number | null {
  if (metres === null || metres > MAX_EXPORTED_METRES) return null;
  if (metres <= AT_THE_STATUE_METRES) return metres;
  return Math.ceil(metres / ROUNDED_TO_METRES) * ROUNDED_TO_METRES;
}

/** Damaged text has no fields to pick from. It is kept for the user's words, without its numbers. */
function salvage(book: Logbook, { key, text }: Damage) {
  const holdsWords = [book.finds, book.drafts].some((table) => key.startsWith(table.keyOf("")));
  return { key, text: holdsWords && text ? text.trimEnd().replace(JSON_NUMBER, "null") : "" };
}

/** What an export says. Nothing in it tells where the user was, other than at a statue. */
export async function exportedRecords(book: Logbook): Promise<Manifest> {
  const damaged = [...book.setAsides.rows, ...book.setAsides.damage, ...book.damage];
  return manifestSchema.parse({
    kind: EXPORT_KIND,
    format: EXPORT_FORMAT,
    exportedAt: book.nowIso(),
    finds: book.finds.rows.map((find) => ({ ...find, foundWithinMetres: exportedMetres(find) })),
    walks: book.walks.rows,
    badges: book.badges.rows,
    starred: book.starred.rows,
    missed: book.missed.rows,
    madeWalks: book.madeWalks.rows,
    settings: book.records.settings,
    damaged: damaged.map((damage) => salvage(book, damage)),
    unclaimedPhotos: await unclaimedPhotos(book),
  } satisfies Manifest);
}
