export { SplitIndex as default } from '@/ui/split-view';
