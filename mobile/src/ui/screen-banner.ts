import { createContext, type ReactNode } from 'react';

/** Whatever the shell wants under every screen's header, such as the Offline banner. */
export const ScreenBanner = createContext<ReactNode>(null);
