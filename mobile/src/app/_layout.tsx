export { RootLayout as default } from '@/features/frame/root-layout';
export { ReportingBoundary as ErrorBoundary } from '@/features/operations';
