export { TabsLayout as default } from '@/features/frame/tabs-layout';
