import { useEffect } from "react";
import { create } from "zustand";

/**
 * Catalogue data that the first map does not wait for. `fetch` must hold the only `import()` of its
 * file, because Metro moves whatever two lazy files share into the first load.
 */
export function lazyData<Data>(fetch: () => Promise<Data>) {
  const useLoaded = create<{ data: Data | null }>(() => ({ data: null }));
  let loading: Promise<Data> | undefined;

  function load(): Promise<Data> {
    loading ??= fetch().then(
      (data) => {
        useLoaded.setState({ data });
        return data;
      },
      (error: unknown) => {
        loading = undefined;
        throw error;
      },
    );
    return loading;
  }

  /** Null until it has loaded. After a failure, the next screen that needs it tries again. */
  function useData(): Data | null {
    useEffect(() => void load().catch(() => {}), []);
    return useLoaded((state) => state.data);
  }

  return { load, useData };
}
