// A phone's back gesture already asks the screen. See the web twin.

export interface BackGuard {
  isAllowed: () => boolean;
  /** Resolves to true once leaving is allowed. */
  ask: () => Promise<boolean>;
}

export function hearBrowserBackFirst(): void {}

export function useBrowserBackGuard(_enabled: boolean, _guard: BackGuard): void {}
