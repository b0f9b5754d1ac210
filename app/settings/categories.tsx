export { CategoryList as default } from '@/components/categories/CategoryList';
