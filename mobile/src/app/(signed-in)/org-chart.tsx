export { OrgChartScreen as default } from '@/features/staff/directory/org-chart-screen';
