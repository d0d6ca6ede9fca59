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

/** Stored `[key, text]` pairs. Each kind is a list, or an object by id; a find may be just its id. */
export function storedEntries({ finds = [], walks = [], badges = [], settings = null }) {
  return [
    ["hunt/schemaVersion", 1],
    ...Object.values(finds)
      .map(findOf)
      .map((find) => [`hunt/find/${find.statueId}`, find]),
    ...Object.values(walks).map((walk) => [`hunt/walk/${walk.walkId}`, walk]),
    ...Object.values(badges).map((badge) => [`hunt/badge/${badge.badgeId}`, badge]),
    ...(settings ? [[SETTINGS_KEY, { onboardingDone: true, ...settings }]] : []),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}

/** The finds, walks and badges by id, and the settings, out of stored `[key, text]` pairs. */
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
    settings: kind("settings").user,
  };
}
