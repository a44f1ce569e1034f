// Where the keyboard's focus goes matters only in a browser. See the web twin.

export function useScreenFocus() {
  return undefined;
}

export function useFocusReturn(): void {}
