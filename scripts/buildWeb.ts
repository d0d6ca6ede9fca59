import { run } from "./commands";
import { finishSite } from "./web/finishSite";
import { APP_FOLDER, SITE_FOLDER } from "./web/site";

run("bun run export:web", { cwd: APP_FOLDER });
await finishSite(SITE_FOLDER);
