import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { reportCrash } from '@/platform/crash-reports';
import { CrashScreen } from '@/ui/crash-screen';

export function ReportingBoundary(props: ErrorBoundaryProps) {
  const { error } = props;
  useEffect(() => void reportCrash(error), [error]);
  return <CrashScreen {...props} />;
}
