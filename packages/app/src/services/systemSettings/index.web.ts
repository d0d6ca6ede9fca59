import { dialogs } from "@/services/dialogs";
import type { SystemSettings } from "./types";

/** A page cannot open the browser's settings, so it says where they are. */
async function explain() {
  const reload = await dialogs.confirm({
    title: "Allow it in your browser",
    message:
      "Open the site settings from the icon beside the address, allow the permission, then reload. The device's own settings must allow it for the browser too.",
    yes: "Reload",
    no: "Not now",
  });
  if (reload) location.reload();
}

export const systemSettings: SystemSettings = {
  openPermissions: explain,
  openLocationSwitch: explain,
};
