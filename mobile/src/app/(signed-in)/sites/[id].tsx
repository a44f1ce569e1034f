export { SiteScreen as default } from '@/features/sites/site-screen';
