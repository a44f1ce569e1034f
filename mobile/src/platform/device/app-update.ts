/** A phone is updated from wherever its company installs the app, which the app cannot know. */
export const updateApp: (() => Promise<void>) | null = null;
