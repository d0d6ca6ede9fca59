import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { systemSettings } from "@/services/systemSettings";
import { showToast } from "@/stores/toasts";

interface PermissionNoticeProps {
  title?: string;
  text: string;
  openSettings?(): Promise<void>;
}

/** Says why a permission is needed, and leads to where it is given. */
export function PermissionNotice({
  title,
  text,
  openSettings = systemSettings.openPermissions,
}: PermissionNoticeProps) {
  const open = () =>
    openSettings().catch(() =>
      showToast("Couldn't open Settings. Open it from the home screen.", "alert-circle"),
    );
  return (
    <Notice tone="warning" icon="lock-closed-outline" title={title} text={text}>
      <Button title="Settings" icon="settings-outline" onPress={open} />
    </Notice>
  );
}
