const SEEDED_AT = "2024-05-04T10:00:00.000Z";

/** A whole find from a statue id, or from the fields that matter to a test. */
export function findOf(seed) {
  const fields = typeof seed === "string" ? { statueId: seed } : seed;
  return {
    statueTitle: fields.statueId,
    foundAt: SEEDED_AT.slice(0, 10),
    note: "",
    createdAt: SEEDED_AT,
    updatedAt: SEEDED_AT,
    foundWithinMetres: null,
    photos: [],
    ...fields,
  };
}

/** The same `serial` gives the same photo. */
export function photoOf(statueId, serial) {
  const id = `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
  const fileUri = `photos/${id}.jpg`;
  return { id, statueId, fileUri, source: "GALLERY", addedAt: SEEDED_AT, width: 64, height: 48 };
}

export const SETTINGS_KEY = "hunt/settings/user";

/** An active walk's progress, unless the fields say otherwise. */
export const progressOf = (walkId, fields = {}) => ({
  walkId,
  state: "ACTIVE",
  startedAt: SEEDED_AT,
  completedAt: null,
  skippedStopIds: [],
  ...fields,
});

export const madeWalkOf = (fields = {}) => ({
  id: "made-1",
  title: "My walk",
  stopIds: ["worm", "frog"],
  choices: {
    minutes: 60,
    back: true,
    stepFree: false,
    myList: false,
    categories: [],
    districts: [],
  },
  start: null,
  kept: true,
  createdAt: SEEDED_AT,
  updatedAt: SEEDED_AT,
  ...fields,
});

const markEntries = (name, dateField, marks) =>
  Object.values(marks)
    .map((mark) => (typeof mark === "string" ? { statueId: mark, [dateField]: SEEDED_AT } : mark))
    .map((mark) => [`hunt/${name}/${mark.statueId}`, mark]);

/**
 * Stored `[key, text]` pairs. Each kind is a list, or an object by id. A find, star or miss may be
 * just its statue's id.
 */
export function storedEntries(records) {
  const { finds = [], drafts = [], walks = [], badges = [], settings = null } = records;
  const { starred = [], missed = [], madeWalks = [] } = records;
  return [
    ["hunt/schemaVersion", 1],
    ...Object.values(finds)
      .map(findOf)
      .map((find) => [`hunt/find/${find.statueId}`, find]),
    ...Object.values(walks).map((walk) => [`hunt/walk/${walk.walkId}`, walk]),
    ...Object.values(badges).map((badge) => [`hunt/badge/${badge.badgeId}`, badge]),
    ...Object.values(drafts).map((draft) => [`hunt/draft/${draft.statueId}`, draft]),
    ...Object.values(madeWalks).map((walk) => [`hunt/madeWalk/${walk.id}`, walk]),
    ...markEntries("star", "starredAt", starred),
    ...markEntries("miss", "missedAt", missed),
    ...(settings ? [[SETTINGS_KEY, { onboardingDone: true, ...settings }]] : []),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}

/** Each kind of record by id, and the settings, out of stored `[key, text]` pairs. */
export function recordsIn(entries) {
  const kind = (name) =>
    Object.fromEntries(
      [...entries]
        .filter(([key]) => key.startsWith(`hunt/${name}/`))
        .map(([key, text]) => [key.split("/")[2], JSON.parse(text)]),
    );
  return {
    finds: kind("find"),
    walks: kind("walk"),
    badges: kind("badge"),
    starred: kind("star"),
    missed: kind("miss"),
    madeWalks: kind("madeWalk"),
    settings: kind("settings").user,
  };
}
