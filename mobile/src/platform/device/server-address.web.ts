// The web app talks to the server that it came from.
export const canChooseServer = false;

export function serverAddress(): string {
  return location.origin;
}

export const restoreServerAddress = () => Promise.resolve();
export const chooseServer = () => Promise.resolve();
