import { act } from "@testing-library/react-native";

/** What the app has asked of Mapbox, and whether its style and its tiles can be loaded. */
const mockMapbox = {
  calls: [],
  styleLoads: true,
  hasTilesAt: null,
  isCovered: false,
  maps: new Set(),
};
export const mapbox = mockMapbox;

// Like Android's real map, this one draws nothing without a style, and never says that loading failed.
jest.mock("@rnmapbox/maps", () => {
  const React = require("react");
  const { View } = require("react-native");
  const ThisMap = React.createContext(null);
  const view = (testID) => (props) => React.createElement(View, { ...props, testID });
  const record = (name) => async (value) => void mockMapbox.calls.push([name, value]);
  const STREET = { type: "Feature", properties: { class: "street" } };

  function MapView({ ref, children, ...props }) {
    const [hasStyle, setHasStyle] = React.useState(false);
    const [map] = React.useState(() => ({ shapes: new Set(), center: null }));
    map.props = props;
    React.useImperativeHandle(
      ref,
      () => ({
        // The app's own shapes are among the rendered features too.
        async queryRenderedFeaturesInRect(rect) {
          mockMapbox.calls.push(["query", rect]);
          const streets = mockMapbox.hasTilesAt(map.center) ? [STREET] : [];
          const shapes = [...map.shapes].flatMap(({ features }) => features);
          return { type: "FeatureCollection", features: [...shapes, ...streets] };
        },
      }),
      [],
    );
    React.useEffect(() => {
      mockMapbox.calls.push(["mount", map.props.styleURL]);
      mockMapbox.maps.add(map);
      if (mockMapbox.styleLoads) {
        setHasStyle(true);
        map.props.onDidFinishLoadingStyle();
      }
      return () => void mockMapbox.maps.delete(map);
    }, []);
    const content = React.createElement(ThisMap, { value: map }, hasStyle && children);
    return React.createElement(View, { ...props, testID: "mapbox" }, content);
  }

  function Camera({ ref }) {
    const map = React.use(ThisMap);
    React.useImperativeHandle(ref, () => ({
      setCamera(stop) {
        mockMapbox.calls.push(["setCamera", stop]);
        // As on iOS, where a map that is out of its window cancels every animation.
        if (mockMapbox.isCovered && stop.animationDuration > 0) return;
        mockMove(map, stop.centerCoordinate, stop.zoomLevel, false);
      },
    }));
    return null;
  }

  function ShapeSource(props) {
    const { shapes } = React.use(ThisMap);
    React.useEffect(() => {
      shapes.add(props.shape);
      return () => void shapes.delete(props.shape);
    });
    return React.createElement(View, { ...props, testID: "mapbox-source" });
  }

  const library = {
    setAccessToken: record("setAccessToken"),
    setTelemetryEnabled: record("setTelemetryEnabled"),
    clearData: record("clearData"),
    MapView,
    Camera,
    MarkerView: view("mapbox-marker"),
    ShapeSource,
    LineLayer: view("mapbox-line"),
    FillLayer: view("mapbox-fill"),
    get offlineManager() {
      return require("./mapboxOffline").offlineManager();
    },
  };
  return Object.assign(library, { __esModule: true, default: library });
});

function mockMove(map, center, zoom, isGestureActive) {
  map.center = center;
  const properties = { center, zoom, heading: 0, pitch: 0 };
  map.props.onCameraChanged({ properties, gestures: { isGestureActive } });
}

beforeEach(() => {
  mockMapbox.calls = [];
  mockMapbox.styleLoads = true;
  mockMapbox.isCovered = false;
  mockMapbox.hasTilesAt = () => true;
});

/** Drags the newest Mapbox map to a camera, as a finger would, and lets it come to rest. */
export async function panMapboxTo({ lat, lon, zoom }) {
  await act(async () => mockMove([...mockMapbox.maps].at(-1), [lon, lat], zoom, true));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Mapbox has fetched its failed tiles again by itself, and drawn them. */
export async function deliverTiles() {
  mockMapbox.hasTilesAt = () => true;
  await act(async () => mockMapbox.maps.forEach((map) => map.props.onMapIdle()));
}
