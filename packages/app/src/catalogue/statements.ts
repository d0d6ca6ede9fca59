export const DISCLAIMER =
  "This is an unofficial, independent fan guide. It has no tie to Mihály Kolodko or his " +
  "representatives. Names and titles are used only to describe and inform.";

export const PRIVACY_PROMISE =
  "Your finds, notes and photos stay on this device and are never sent to a server. There is no " +
  "account, no analytics and no cloud backup.";
