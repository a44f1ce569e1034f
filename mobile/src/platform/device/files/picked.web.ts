export function discardPicked({ uri }: { uri?: string }) {
  if (uri) URL.revokeObjectURL(uri);
}

/** A browser copies nothing to the disk. */
export const discardAllPicked = (): void => undefined;
