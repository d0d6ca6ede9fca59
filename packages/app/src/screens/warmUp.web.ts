import { FlatList, KeyboardAvoidingView, Modal } from "react-native";

const components = require.context("../components", true, /^(?!.*\.native\.).*\.tsx$/);

/** The browser reads its calendar data when it makes the first date field. */
const loadDateFormats = () =>
  Object.assign(document.createElement("input"), { type: "date", valueAsDate: new Date() });

/**
 * A module runs, and adds its styles to the page, when it is first used. This does that ahead of
 * the tap that needs it, one module at a time so that the map stays responsive.
 */
export async function warmUp(): Promise<void> {
  const loads = [
    () => Modal,
    () => FlatList,
    () => KeyboardAvoidingView,
    loadDateFormats,
    ...components.keys().map((file) => () => components(file)),
  ];
  for (const load of loads) {
    await new Promise((resolve) => setTimeout(resolve));
    load();
  }
}
