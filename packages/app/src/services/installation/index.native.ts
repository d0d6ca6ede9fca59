/** A phone app is installed already. */
export function installApp(): void {}
