// The browser build uses no gesture library, which keeps it out of the first load.
export { Fragment as GestureRoot } from "react";
