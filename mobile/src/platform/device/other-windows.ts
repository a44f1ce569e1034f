type Follow = (key: string, ownerOf: (saved: string | null) => string | undefined) => void;

/** A phone runs one copy of the app, so there is nothing to follow. */
export const followOtherWindows: Follow = () => undefined;
