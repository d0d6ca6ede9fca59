import { useState } from "react";

/** Follows a save or a delete, which rejects with a message and changes nothing if it fails. */
export function useWrite() {
  const [phase, setPhase] = useState<"ready" | "writing" | "written">("ready");
  const [failure, setFailure] = useState<string | null>(null);
  const forgetFailure = () => setFailure(null);

  function write(action: () => Promise<void>) {
    setPhase("writing");
    setFailure(null);
    action().then(
      () => setPhase("written"),
      (error: Error) => {
        setPhase("ready");
        setFailure(error.message);
      },
    );
  }
  return { phase, failure, write, forgetFailure };
}
