export { ChipsScreen as default } from '@/components/chips/ChipsScreen';
