import { countOf } from "@statue-hunt/core/wording";
import { PermissionNotice } from "@/components/position/PermissionNotice";
import { Notice } from "@/components/ui/Notice";
import type { ImportOutcome } from "./usePhotoImport";

interface PhotoNoticesProps {
  outcome: ImportOutcome | null;
  full: boolean;
  limit: number;
}

function describeFailures(failures: string[]): string {
  const lines = [...new Set(failures)].map((reason) => {
    const count = failures.filter((failure) => failure === reason).length;
    return failures.length > 1 ? `${countOf(count, "picture")}: ${reason}` : reason;
  });
  return [...lines, "Everything else is kept."].join("\n");
}

export function PhotoNotices({ outcome, full, limit }: PhotoNoticesProps) {
  const { failures = [], leftOut, obstacle } = outcome ?? {};
  return (
    <>
      {failures.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="Couldn't save photo"
          text={describeFailures(failures)}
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
      {obstacle === "galleryDenied" && (
        <PermissionNotice
          title="Access to photos is off"
          text="Choosing from the gallery needs it. Allow it in Settings, or take a photo."
        />
      )}
      {obstacle === "galleryFailed" && (
        <Notice
          tone="danger"
          icon="images-outline"
          title="Couldn't read from the gallery"
          text="One picture could not be read, so the gallery handed over none. It may be damaged, or only in the cloud. Choose them one at a time."
        />
      )}
    </>
  );
}
