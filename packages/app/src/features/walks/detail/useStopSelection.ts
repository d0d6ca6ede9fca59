import { useEffect, useMemo, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

/** What the map keeps in view. It is free once the user has moved it. */
type Framing = "walker" | "route" | "stop" | "free";

export interface Selection {
  /** A selection lasts until the walk moves on to another stop. */
  nextStopId: string | null;
  selectedId: string | null;
  framing: Framing;
  /** It came from the map, so its row may be out of sight. */
  fromMap: boolean;
}

export interface SelectionActions {
  frame(framing: Framing): void;
  toggleInList(statueId: string): void;
  pickOnMap(statueIds: string[]): void;
  revealRow(row: View): void;
  revealTop(): void;
}

const nothingSelected = (nextStopId: string | null): Selection => ({
  nextStopId,
  selectedId: null,
  framing: nextStopId ? "walker" : "route",
  fromMap: false,
});

/** Ties a walk's map and its list together. */
export function useStopSelection(nextStopId: string | null) {
  const pageRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [selection, select] = useState(nothingSelected(nextStopId));
  if (selection.nextStopId !== nextStopId) select(nothingSelected(nextStopId));

  const actions = useMemo((): SelectionActions => {
    const scrollTo = (y: number) => pageRef.current?.scrollTo({ y, animated: false });
    return {
      frame: (framing) => select((was) => (was.framing === framing ? was : { ...was, framing })),
      toggleInList: (selectedId) =>
        select((was) =>
          was.selectedId === selectedId
            ? nothingSelected(was.nextStopId)
            : { ...was, selectedId, framing: "stop", fromMap: false },
        ),
      pickOnMap: (ids) =>
        select((was) => ({ ...was, selectedId: ids[0] ?? null, framing: "free", fromMap: true })),
      revealRow: (row) =>
        contentRef.current && row.measureLayout(contentRef.current, (_x, y) => scrollTo(y)),
      revealTop: () => scrollTo(0),
    };
  }, []);

  const shownStopId = useRef(nextStopId);
  useEffect(() => {
    // Scrolling any sooner would lay the page out before it has finished rendering.
    if (shownStopId.current !== nextStopId) requestAnimationFrame(actions.revealTop);
    shownStopId.current = nextStopId;
  }, [actions, nextStopId]);

  return { pageRef, contentRef, selection, actions };
}
