export { NewSiteScreen as default } from '@/features/sites/site-screen';
