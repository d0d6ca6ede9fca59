import { act } from "@testing-library/react-native";

/** What the app has asked of Mapbox, and whether its style can be loaded. */
const mockMapbox = { calls: [], styleLoads: true, maps: new Set() };
export const mapbox = mockMapbox;

// Like the real map, this one draws nothing without a style, and never says that loading failed.
jest.mock("@rnmapbox/maps", () => {
  const React = require("react");
  const { View } = require("react-native");
  const Events = React.createContext(null);
  const view = (testID) => (props) => React.createElement(View, { ...props, testID });
  const record = (name) => async (value) => void mockMapbox.calls.push([name, value]);

  function MapView({ children, ...props }) {
    const [hasStyle, setHasStyle] = React.useState(false);
    const events = React.useRef(props);
    events.current = props;
    React.useEffect(() => {
      mockMapbox.calls.push(["mount", events.current.styleURL]);
      mockMapbox.maps.add(events);
      if (mockMapbox.styleLoads) {
        setHasStyle(true);
        events.current.onDidFinishLoadingStyle();
      }
      return () => void mockMapbox.maps.delete(events);
    }, []);
    const content = React.createElement(Events, { value: events }, hasStyle && children);
    return React.createElement(View, { ...props, testID: "mapbox" }, content);
  }

  function Camera({ ref }) {
    const events = React.use(Events);
    React.useImperativeHandle(ref, () => ({
      setCamera(stop) {
        mockMapbox.calls.push(["setCamera", stop]);
        mockMove(events, stop.centerCoordinate, stop.zoomLevel, false);
      },
    }));
    return null;
  }

  const library = {
    setAccessToken: record("setAccessToken"),
    setTelemetryEnabled: record("setTelemetryEnabled"),
    MapView,
    Camera,
    MarkerView: view("mapbox-marker"),
    ShapeSource: view("mapbox-source"),
    LineLayer: view("mapbox-line"),
    FillLayer: view("mapbox-fill"),
    get offlineManager() {
      return require("./mapboxOffline").offlineManager();
    },
  };
  return Object.assign(library, { __esModule: true, default: library });
});

function mockMove(events, center, zoom, isGestureActive) {
  const properties = { center, zoom, heading: 0, pitch: 0 };
  events.current.onCameraChanged({ properties, gestures: { isGestureActive } });
}

beforeEach(() => {
  mockMapbox.calls = [];
  mockMapbox.styleLoads = true;
});

/** Drags the newest Mapbox map to a camera, as a finger would, and lets it come to rest. */
export async function panMapboxTo({ lat, lon, zoom }) {
  await act(async () => mockMove([...mockMapbox.maps].at(-1), [lon, lat], zoom, true));
  await act(() => jest.advanceTimersByTimeAsync(500));
}
