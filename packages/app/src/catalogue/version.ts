import versionJson from "@statue-hunt/catalogue/data/version.json";

/** A fingerprint of the whole catalogue: compare it for equality, not for order. */
export const catalogVersion = versionJson.catalogVersion;
