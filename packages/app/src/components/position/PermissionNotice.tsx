import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { systemSettings } from "@/services/systemSettings";
import { showToast } from "@/stores/toasts";

interface PermissionNoticeProps {
  title?: string;
  text: string;
  openSettings?(): Promise<void>;
  /** A button that asks again, where the system still would. */
  children?: ReactNode;
}

/** Says why a permission is needed, and leads to where it is given. */
export function PermissionNotice({
  title,
  text,
  openSettings = systemSettings.openPermissions,
  children,
}: PermissionNoticeProps) {
  const open = () =>
    openSettings().catch(() =>
      showToast("Couldn't open Settings. Open it from the home screen.", "alert-circle"),
    );
  return (
    <Notice tone="warning" icon="lock-closed-outline" title={title} text={text}>
      <ButtonRow>
        {children}
        <Button title="Settings" icon="settings-outline" onPress={open} />
      </ButtonRow>
    </Notice>
  );
}
