export { SitesLayout as default } from '@/features/sites/sites-layout';
