// A page that holds only a map. A test calls `show(props)`, then reads `heard` and uses `map`.
import { createRoot } from "react-dom/client";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { openGuideMap } from "../../src/guide/GuideMap";
import { MapView } from "../../src/view";

const root = createRoot(document.querySelector("main"));
const heard = { pins: [], backgroundPresses: 0, userMoves: 0, camera: null, background: null };
let props = { label: "Map", dark: false, pins: [], tiles: { kind: "none" }, tilesReachable: true };

function show({ fix, facing, guide, ...changes }) {
  props = { ...props, ...changes };
  if (fix) props.user = { get: () => fix, subscribe: () => () => {} };
  if (facing) props.heading = { get: () => facing, subscribe: () => () => {} };
  if (guide) props.guide = openGuideMap(guide, guide.paths);
  root.render(
    <GestureHandlerRootView>
      <MapView
        {...props}
        ref={(map) => void Object.assign(window, { map })}
        onPressPins={(ids) => heard.pins.push(ids)}
        onPressBackground={() => heard.backgroundPresses++}
        onUserMove={() => heard.userMoves++}
        onCameraRest={(camera) => (heard.camera = camera)}
        onBackgroundChange={(background) => (heard.background = background)}
      />
    </GestureHandlerRootView>,
  );
}

Object.assign(window, { show, heard });
