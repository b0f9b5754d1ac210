export { InsightScreen as default } from '@/components/categories/InsightScreen';
