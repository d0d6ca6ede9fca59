import { FlatList, KeyboardAvoidingView, Modal } from "react-native";

const components = require.context("../components", true, /^(?!.*\.native\.).*\.tsx$/);

/** The browser loads its date formats and calendar icon when it lays out its first date field. */
function layOutDateField() {
  const field = Object.assign(document.createElement("input"), {
    type: "date",
    valueAsDate: new Date(),
  });
  document.body.appendChild(field).getBoundingClientRect();
  field.remove();
}

/**
 * A module runs, and adds its styles to the page, when it is first used. This does that ahead of
 * the tap that needs it, one module at a time so that the map stays responsive.
 */
export async function warmUp(): Promise<void> {
  const loads = [
    () => Modal,
    () => FlatList,
    () => KeyboardAvoidingView,
    layOutDateField,
    ...components.keys().map((file) => () => components(file)),
  ];
  for (const load of loads) {
    await new Promise((resolve) => setTimeout(resolve));
    load();
  }
}
