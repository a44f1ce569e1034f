export { SignedInLayout as default } from '@/features/frame/signed-in-layout';
