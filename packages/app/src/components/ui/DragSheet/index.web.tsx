import { type PointerEvent, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { type DragSheetProps, Grip, MAX_RISE, settleDrag, useSheetStyle } from "./sheet";

export function DragSheet({ label, header, children, ...outcomes }: DragSheetProps) {
  const handle = useRef<HTMLDivElement>(null);
  const [drag, setDrag] = useState<{ from: number; travel: number } | null>(null);

  // The keyboard moves on from the pin to what the pin opened.
  useEffect(() => handle.current?.focus({ preventScroll: true }), [label]);

  function grab(event: PointerEvent<HTMLDivElement>) {
    if (event.target instanceof Element && event.target.closest("button")) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ from: event.clientY, travel: 0 });
  }

  const translateY = Math.max(-MAX_RISE, drag?.travel ?? 0);
  return (
    <View
      role="region"
      aria-label={label}
      style={[useSheetStyle(), { transform: [{ translateY }] }]}
    >
      <div
        ref={handle}
        tabIndex={-1}
        style={{
          display: "flex",
          flexDirection: "column",
          touchAction: "none",
          userSelect: "none",
          outline: 0,
          cursor: "grab",
        }}
        onKeyDown={(event) => event.key === "Escape" && outcomes.onClose()}
        onPointerDown={grab}
        onPointerMove={(event) => drag && setDrag({ ...drag, travel: event.clientY - drag.from })}
        onPointerUp={(event) => drag && settleDrag(event.clientY - drag.from, outcomes)}
        onLostPointerCapture={() => setDrag(null)}
      >
        <Grip />
        {header}
      </div>
      {children}
    </View>
  );
}
