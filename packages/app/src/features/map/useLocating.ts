import { isInPlace } from "@statue-hunt/core/catalogue/statue";
import { nearestFirst, nearestNotFound } from "@statue-hunt/core/filters/nearest";
import type { Point } from "@statue-hunt/core/geo/types";
import { useEffect, useState } from "react";
import { statueById } from "@/catalogue/statues";
import { frame, showOnMap, useMapTab } from "@/stores/mapTab";
import { askForPosition, freshFix, givesFixes, usePosition } from "@/stores/position";
import { useRecords } from "@/stores/records";
import { showToast } from "@/stores/toasts";
import { shownNow } from "./filters/useFilters";
import { mapCamera } from "./useMapCamera";

type Action = (user: Point) => void;

/** From the map's centre when there is no user to measure from. */
function showNearestNotFound(user?: Point) {
  const candidates = shownNow({ filterFound: "ALL" });
  const nearest = nearestNotFound(candidates, useRecords.getState(), user ?? mapCamera());
  if (!nearest) return showToast("Nothing is left to find among these statues");
  if (user) return showOnMap(nearest.id, user);
  showToast("Location is off, so this is the nearest to the map's centre", "locate-outline");
  showOnMap(nearest.id);
}

/** Frames the user with the picked statue, or else the nearest. A second tap closes in on the user. */
function showUser(user: Point) {
  const { framed, framesUser, pickedIds } = useMapTab.getState();
  if (framed && framesUser) return frame([user]);
  const picked = pickedIds.flatMap((id) => statueById.get(id) ?? []);
  const [nearest] = nearestFirst(picked.length > 0 ? picked : shownNow().filter(isInPlace), user);
  frame(nearest ? [user, nearest.statue] : [user], true);
}

/** The actions that need a position. Each runs at once if it is known, else after asking and waiting. */
export function useLocating() {
  const [pending, setPending] = useState<{ action: Action } | null>(null);

  useEffect(() => {
    if (!pending) return;
    const stop = usePosition.subscribe(({ fix }) => {
      if (!fix) return;
      stop();
      setPending(null);
      pending.action(fix);
    });
    // A late fix must not take the map away from what the user has turned to since.
    const stopWatchingTab = useMapTab.subscribe((now, before) => {
      if (now.pickedIds !== before.pickedIds || (now.suggesting && !before.suggesting))
        setPending(null);
    });
    return () => {
      stop();
      stopWatchingTab();
    };
  }, [pending]);

  async function withFix(action: Action, withoutLocation?: () => void) {
    const access = freshFix() ? "granted" : await askForPosition();
    const fix = freshFix();
    setPending(null);
    if (fix) action(fix);
    else if (withoutLocation && !givesFixes(access)) withoutLocation();
    else setPending({ action });
  }

  return {
    waiting: pending !== null,
    stopWaiting: () => setPending(null),
    showUser: () => withFix(showUser),
    showNearest: () => withFix(showNearestNotFound, showNearestNotFound),
  };
}

export type Locating = ReturnType<typeof useLocating>;
