import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("..", import.meta.url));

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows only what the command writes to its error stream. */
  quiet?: boolean;
}

/** Runs a command at the project's root or in `cwd`, and ends this process if it fails. */
export function run(command: string, { cwd = ROOT, env, quiet }: RunOptions = {}): void {
  if (!quiet) console.log(`\n$ ${command}`);
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: ["inherit", quiet ? "ignore" : "inherit", "inherit"],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
