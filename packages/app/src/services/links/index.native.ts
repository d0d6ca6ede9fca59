import { openURL } from "expo-linking";
import type { Links } from "./types";

export const links: Links = { open: (url) => openURL(url) };
