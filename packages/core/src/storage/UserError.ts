/** An error whose message is written for the user. */
export class UserError extends Error {}

// What browsers, SQLite, Android and iOS call a full disk.
const NO_SPACE = /quota|disk is full|ENOSPC|no space|enough space|out of space/i;

/** Words any failure for the user. `failure` is like "Couldn't save your find". */
export function explain(failure: string, cause: unknown): UserError {
  if (cause instanceof UserError) return cause;
  const advice = NO_SPACE.test(String(cause))
    ? "This device is out of space. Free some, then try again."
    : "Try again, and restart the app if it keeps failing.";
  return new UserError(`${failure}. ${advice}`, { cause });
}
