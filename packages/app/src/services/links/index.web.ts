import type { Links } from "./types";

// expo-linking would replace the app with the page it opens.
export const links: Links = { open: async (url) => window.open(url, "_blank", "noreferrer") };
