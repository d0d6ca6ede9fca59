export interface SystemSettings {
  /** Leads to where this app's permissions are changed. */
  openPermissions(): Promise<void>;
  /** Leads to the switch that turns location on for the whole device. */
  openLocationSwitch(): Promise<void>;
}
