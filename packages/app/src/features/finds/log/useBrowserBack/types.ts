/** Extends the form's guard to a browser's own Back, which the router does not report to screens. */
export type UseBrowserBack = (unsaved: boolean, discard: () => void) => void;
