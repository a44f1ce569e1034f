import type { Href } from 'expo-router';
import { createContext } from 'react';

interface Pane {
  isList?: boolean;
  /** The route of the list that is on show beside this screen, and so needs no Back. */
  visibleList?: Href;
  /** Set for the list while a detail is open beside it. */
  detailOpen?: boolean;
}

export const PaneContext = createContext<Pane>({});
