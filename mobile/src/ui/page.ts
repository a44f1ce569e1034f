// What only a browser page has. See the web twin.

export function usePageTitle(_title: string | undefined): void {}

export function useUnloadWarning(_enabled: boolean): void {}
