export { BreakdownScreen as default } from '@/components/categories/BreakdownScreen';
