import { useCallback, useEffect, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

/** What the map shows: the walker (or the route, on a walk not under way), or what was asked for. */
type Framing = "walker" | "route" | "stop" | "free";

interface Choice {
  /** A choice lasts until the walk moves on to another stop. */
  nextStopId: string | null;
  selectedId: string | null;
  framing: Framing;
  /** The selection came from the map, so its row may be out of sight. */
  fromMap: boolean;
}

const freshChoice = (nextStopId: string | null): Choice => ({
  nextStopId,
  selectedId: null,
  framing: nextStopId ? "walker" : "route",
  fromMap: false,
});

/** Ties a walk's map and its list together. */
export function useStopSelection(nextStopId: string | null) {
  const pageRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [choice, setChoice] = useState(freshChoice(nextStopId));
  if (choice.nextStopId !== nextStopId) setChoice(freshChoice(nextStopId));

  const scrollTo = useCallback(
    (y: number) => pageRef.current?.scrollTo({ y, animated: false }),
    [],
  );
  useEffect(() => void scrollTo(0), [scrollTo, nextStopId]);

  return {
    ...choice,
    pageRef,
    contentRef,
    frame: useCallback(
      (framing: Framing) =>
        setChoice((was) => (was.framing === framing ? was : { ...was, framing })),
      [],
    ),
    toggleInList: useCallback((id: string) => {
      setChoice((was) =>
        was.selectedId === id
          ? freshChoice(was.nextStopId)
          : { ...was, selectedId: id, framing: "stop", fromMap: false },
      );
    }, []),
    pickOnMap: useCallback((ids: string[]) => {
      setChoice((was) => ({ ...was, selectedId: ids[0] ?? null, framing: "free", fromMap: true }));
    }, []),
    revealRow: useCallback(
      (row: View) => {
        if (contentRef.current) row.measureLayout(contentRef.current, (_x, y) => scrollTo(y));
      },
      [scrollTo],
    ),
    showGuidance: useCallback(() => scrollTo(0), [scrollTo]),
  };
}

export type StopSelection = Omit<ReturnType<typeof useStopSelection>, "pageRef" | "contentRef">;
