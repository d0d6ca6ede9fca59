import { eraseEverything } from "@statue-hunt/core/storage/erase";
import { router } from "expo-router";
import { dialogs } from "@/services/dialogs";
import { clearLeftovers } from "@/stores/clearLeftovers";
import { runJob } from "@/stores/dataJob";
import { logbook } from "@/storage/logbook";
import { restartScreens } from "@/stores/launch";
import { resetMapTab } from "@/stores/mapTab";
import { commit, useRecords } from "@/stores/records";

const FAILURE = "Couldn't delete all your data";

const isConfirmedTwice = async () =>
  (await dialogs.confirm({
    title: "Delete all your data?",
    message:
      "This removes your finds, notes, photos, drafts, list, walks, badges and settings. It also removes offline maps and the app's own copies of photos and exports. Exports that you saved elsewhere stay.",
    yes: "Continue",
    destructive: true,
  })) &&
  dialogs.confirm({
    title: "This can't be undone",
    message: "There is no cloud copy. Without an export, your finds and photos are gone for good.",
    yes: "Delete everything",
    destructive: true,
  });

export const deleteData = (): Promise<void> =>
  runJob(FAILURE, async () => {
    if (!(await isConfirmedTwice())) return null;
    await commit(FAILURE, async () => {
      await eraseEverything(logbook, clearLeftovers);
      useRecords.setState({ unsavedSettings: null });
    });
    resetMapTab();
    router.navigate("/");
    restartScreens();
    return null;
  });
