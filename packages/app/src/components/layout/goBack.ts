import { type Href, router } from "expo-router";

/** A screen opened by a link has nothing behind it, so it names where to go instead. */
export function goBack(otherwise: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
