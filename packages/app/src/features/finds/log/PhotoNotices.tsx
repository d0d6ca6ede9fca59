import { countOf } from "@statue-hunt/core/wording";
import { PermissionNotice } from "@/components/position/PermissionNotice";
import { Notice } from "@/components/ui/Notice";
import type { ImportOutcome } from "./usePhotoImport";

interface PhotoNoticesProps {
  outcome: ImportOutcome | null;
  full: boolean;
  limit: number;
}

export function PhotoNotices({ outcome, full, limit }: PhotoNoticesProps) {
  const { failed, leftOut, obstacle } = outcome ?? {};
  return (
    <>
      {!!failed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn't save photo"
          text={`${countOf(failed, "picture")} could not be read, or storage is full. Everything else is kept.`}
        />
      )}
      {full && (
        <Notice
          tone={leftOut ? "warning" : "neutral"}
          title={`Limit of ${limit} photos`}
          text={`${leftOut ? `${leftOut} more did not fit. ` : ""}Remove one to add another.`}
        />
      )}
      {obstacle === "cameraDenied" && (
        <PermissionNotice
          title="Camera access is off"
          text="Taking a photo here needs the camera. Allow it in Settings, or choose from the gallery."
        />
      )}
      {obstacle === "cameraMissing" && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title="The camera did not start"
          text="There may be none, or another app may be using it. You can still choose from the gallery."
        />
      )}
      {obstacle === "galleryRefused" && (
        <PermissionNotice
          title="Couldn't read from the gallery"
          text="Access to photos may be off in Settings, or the picture may be only in the cloud. You can still take a photo."
        />
      )}
    </>
  );
}
