export { followWidgetLink as redirectSystemPath } from '@/widgets/followLink';
