export { ReportScreen as default } from '@/components/reports/ReportScreen';
