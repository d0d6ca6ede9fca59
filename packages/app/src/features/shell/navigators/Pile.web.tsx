import { afterPaint } from "@statue-hunt/map/afterPaint";
import { type CSSProperties, type ReactNode, useEffect, useRef, useState } from "react";
import { usePalette } from "@/theme/usePalette";

interface PileProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

const isFocusLost = () => document.activeElement?.matches("body, [aria-hidden=true] *");

/** A screen mounts when it first comes to the top, and keeps its layout while it is covered. */
function Layer({ onTop, children }: { onTop: boolean; children: ReactNode }) {
  const background = usePalette().page;
  const [opened, setOpened] = useState(onTop);
  if (onTop && !opened) setOpened(true);

  const element = useRef<HTMLDivElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  // The keyboard follows to a new screen, and on return is where it left off.
  useEffect(() => {
    if (!onTop) return;
    // Focusing any sooner would lay the screen out before it has finished rendering.
    return afterPaint(() => {
      const target = lastButton.current?.isConnected ? lastButton.current : element.current;
      if (isFocusLost()) target?.focus({ preventScroll: true });
    });
  }, [onTop]);

  if (!opened) return null;
  return (
    <div
      ref={element}
      tabIndex={-1}
      onFocus={({ target }) => (lastButton.current = target.closest("button"))}
      aria-hidden={!onTop}
      style={{ ...layer, ...(onTop ? { background } : covered) }}
    >
      {children}
    </div>
  );
}

export function Pile({ state, descriptors }: PileProps) {
  return (
    <div style={pile}>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} onTop={index === state.index}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </div>
  );
}

const pile: CSSProperties = { position: "relative", flex: 1, isolation: "isolate" };
const layer: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  contain: "strict",
  outline: 0,
};
const covered: CSSProperties = { contentVisibility: "hidden", zIndex: -1 };
