export { RootLayout as default } from '@/features/frame/root-layout';
export { CrashScreen as ErrorBoundary } from '@/ui/crash-screen';
