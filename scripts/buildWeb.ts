import { spawnSync } from "node:child_process";
import { finishSite } from "./web/finishSite";
import { APP_FOLDER, SITE_FOLDER } from "./web/site";

const { status } = spawnSync(process.execPath, ["run", "export:web"], {
  cwd: APP_FOLDER,
  stdio: "inherit",
});
if (status !== 0) process.exit(status ?? 1);

await finishSite(SITE_FOLDER);
