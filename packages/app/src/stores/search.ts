import type { Point } from "@statue-hunt/core/geo/types";
import type { Search, SearchResults } from "@statue-hunt/core/search/types";
import { create } from "zustand";
import { loadStatueTexts } from "@/catalogue/statueTexts";
import { lazyData } from "@/catalogue/lazyData";
import { loadPlaces } from "@/catalogue/places";
import { districts, statues } from "@/catalogue/statues";
import { showToast } from "./toasts";

interface SearchState {
  query: string;
  near: Point | null;
  search: Search | null;
  /** Null for a blank query, and until search has loaded. */
  results: SearchResults | null;
}

export const useSearch = create<SearchState>(() => ({
  query: "",
  near: null,
  search: null,
  results: null,
}));

const nextTask = () => new Promise<void>((resume) => setTimeout(resume, 0));

const { load } = lazyData(async () => {
  const [{ createSearch }, places, textsById] = await Promise.all([
    import("@statue-hunt/core/search/createSearch"),
    loadPlaces(),
    loadStatueTexts(),
  ]);
  return createSearch({ statues, districts, places, textsById }, nextTask);
});

/** Loads search, which the first map does not wait for, and answers what was typed meanwhile. */
export async function prepareSearch(): Promise<void> {
  const search = await load().catch(() =>
    showToast("Couldn't load search. Check the connection, then type again.", "alert-circle"),
  );
  if (!search || useSearch.getState().search) return;
  useSearch.setState({ search });
  const { query, near } = useSearch.getState();
  searchFor(query, near);
}

/** Of equal matches, the one nearest to `near` comes first. A blank query ends the search. */
export function searchFor(query: string, near: Point | null = null): void {
  const { search } = useSearch.getState();
  const isBlank = query.trim() === "";
  useSearch.setState({ query, near, results: search && !isBlank ? search(query, near) : null });
  if (!search && !isBlank) void prepareSearch();
}
