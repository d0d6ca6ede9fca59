import { spawnSync } from "node:child_process";

interface RunOptions {
  env?: Record<string, string>;
  /** Shows only what the command writes to its error stream. */
  quiet?: boolean;
}

/** Runs a command, and ends this process if it fails. */
export function run(command: string, { env, quiet }: RunOptions = {}): void {
  if (!quiet) console.log(`\n$ ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: ["inherit", quiet ? "ignore" : "inherit", "inherit"],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
