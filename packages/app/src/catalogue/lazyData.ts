import { useEffect } from "react";
import { create } from "zustand";

/**
 * Catalogue data that the first map does not wait for. `importData` must hold the only `import()` of its
 * file, because Metro moves whatever two lazy files share into the first load.
 */
export function lazyData<Data>(importData: () => Promise<Data>) {
  const useLoaded = create<{ data: Data | null; loading?: Promise<Data> }>(() => ({ data: null }));

  async function load(): Promise<Data> {
    const { loading = importData() } = useLoaded.getState();
    useLoaded.setState({ loading });
    try {
      const data = await loading;
      useLoaded.setState({ data });
      return data;
    } catch (error) {
      useLoaded.setState({ loading: undefined });
      throw error;
    }
  }

  /** Null until it has loaded. After a failure, the next screen that needs it tries again. */
  function useData(): Data | null {
    useEffect(() => void load().catch(() => {}), []);
    return useLoaded((state) => state.data);
  }

  return { load, useData };
}
