import { turnTowards } from "@statue-hunt/core/radar/aim";
import { type ReactNode, useState } from "react";
import { Eased } from "./Eased";

/** Turns to whole `degrees` the short way round: from 359 to 1 it runs on to 361. */
export function Turning({ degrees, children }: { degrees: number; children: ReactNode }) {
  const [wound, setWound] = useState(degrees);
  const next = turnTowards(wound, degrees);
  if (next !== wound) setWound(next);
  return (
    <Eased motion="turn" to={next}>
      {children}
    </Eased>
  );
}
