// The way in for every npm command. Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";

const root = new URL("..", import.meta.url);
const { packageManager } = JSON.parse(readFileSync(new URL("package.json", root), "utf8"));

const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  DO_NOT_TRACK: "1",
};

function bun(...args) {
  const npm = process.env.npm_execpath;
  const { status } = spawnSync(
    process.execPath,
    [npm, "exec", "--yes", "--", packageManager, ...args],
    {
      cwd: root,
      env,
      stdio: "inherit",
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

const [task, ...args] = process.argv.slice(2);
bun("install", "--frozen-lockfile");
bun("run", `task:${task}`, ...args);
