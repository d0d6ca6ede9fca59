import type { Point } from "@statue-hunt/core/geo/types";
import type { Search, SearchResults } from "@statue-hunt/core/search/types";
import { create } from "zustand";
import { loadDescriptions } from "@/catalogue/descriptions";
import { loadPlaces } from "@/catalogue/places";
import { districts, statues } from "@/catalogue/statues";
import { showToast } from "./toasts";

interface SearchState {
  query: string;
  near: Point | null;
  search: Search | null;
  loading: boolean;
  /** Null for a blank query, and until search has loaded. */
  results: SearchResults | null;
}

export const useSearch = create<SearchState>(() => ({
  query: "",
  near: null,
  search: null,
  loading: false,
  results: null,
}));

const nextTask = () => new Promise<void>((resume) => setTimeout(resume, 0));

/** Loads search and builds its index, which the map's first load does not wait for. */
export async function prepareSearch(): Promise<void> {
  const { search, loading } = useSearch.getState();
  if (search || loading) return;
  useSearch.setState({ loading: true });
  try {
    const [{ createSearch }, places, descriptionById] = await Promise.all([
      import("@statue-hunt/core/search/createSearch"),
      loadPlaces(),
      loadDescriptions(),
    ]);
    useSearch.setState({
      search: await createSearch({ statues, districts, places, descriptionById }, nextTask),
    });
    const { query, near } = useSearch.getState();
    searchFor(query, near);
  } catch {
    showToast("Couldn't load search. Check the connection, then type again.", "alert-circle");
  } finally {
    useSearch.setState({ loading: false });
  }
}

/** Of equal matches, the one nearest to `near` comes first. A blank query ends the search. */
export function searchFor(query: string, near: Point | null = null): void {
  const { search } = useSearch.getState();
  const isBlank = query.trim() === "";
  useSearch.setState({ query, near, results: search && !isBlank ? search(query, near) : null });
  if (!isBlank) void prepareSearch();
}
