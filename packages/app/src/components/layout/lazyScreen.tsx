import { type ComponentType, useLayoutEffect } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { create } from "zustand";

/** Like `React.lazy`, whose Suspense would hold even a downloaded screen back for 300 ms. */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  const useLoaded = create<{ Screen?: ComponentType; error?: unknown }>(() => ({}));
  return function LazyScreen() {
    const { Screen, error } = useLoaded();
    useLayoutEffect(() => {
      if (Screen) return;
      load().then(
        (Screen) => useLoaded.setState({ Screen }),
        (error) => useLoaded.setState({ error }),
      );
    }, [Screen]);
    if (error) throw error;
    if (Screen) return <Screen />;
    return <ActivityIndicator aria-label="Loading" style={StyleSheet.absoluteFill} />;
  };
}
