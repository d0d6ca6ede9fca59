import { fileURLToPath } from "node:url";

export const APP_FOLDER = fileURLToPath(new URL("../../packages/app", import.meta.url));
export const SITE_FOLDER = `${APP_FOLDER}/dist`;

/** A file whose name holds its content's hash, and so never changes. */
export const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
