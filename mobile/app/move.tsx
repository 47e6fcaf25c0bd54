export { MoveScreen as default } from '@/components/selection/MoveScreen';
