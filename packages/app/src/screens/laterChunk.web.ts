// One chunk for both: code shared by two would be moved into the first load.
export * as later from "./later";
export { warmUp } from "./warmUp.web";
