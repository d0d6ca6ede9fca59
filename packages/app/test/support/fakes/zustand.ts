const mockStores = new Set();

jest.mock("zustand/vanilla", () => {
  const zustand = jest.requireActual("zustand/vanilla");
  return {
    ...zustand,
    createStore(initialiser) {
      const store = zustand.createStore(initialiser);
      mockStores.add(store);
      return store;
    },
  };
});

/** What a restart does to the app's memory. */
export function forgetStores() {
  for (const store of mockStores) store.setState(store.getInitialState(), true);
}
