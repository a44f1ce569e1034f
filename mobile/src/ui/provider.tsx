import type { ReactNode } from 'react';

import { DeviceRoot } from './device-root';
import { QuestionHost } from './overlay/question-host';
import { ToastHost } from './overlay/toast-host';
import { ThemeRoot } from './theme/theme-root';

export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <ThemeRoot>
      <DeviceRoot>
        {children}
        <QuestionHost />
        <ToastHost />
      </DeviceRoot>
    </ThemeRoot>
  );
}
