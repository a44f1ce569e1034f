// A phone's Back already goes to the top layer, and then asks the screen. See the web twin.

/** `proceed` makes the move that was held back. */
export type BackHandler = (proceed: () => void) => void;

export function hearBrowserBackFirst(): void {}

export function useBrowserBack(_level: 'layer' | 'screen', _handler: BackHandler | null): void {}
