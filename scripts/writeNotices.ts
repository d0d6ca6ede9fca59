// Collects the libraries' licences for the credits page. Run `npm run notices` after an upgrade.
import { writeFileSync } from "node:fs";
import { run } from "./commands";
import { licenceNotices, NOTICES_FILE } from "./licenceNotices";

writeFileSync(NOTICES_FILE, JSON.stringify(licenceNotices()));
run(`prettier --write "${NOTICES_FILE}"`, { quiet: true });
