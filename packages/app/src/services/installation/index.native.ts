// A phone app is installed already.

export function installApp(): void {}

export function installUnlessMapIsFirst(): void {}
