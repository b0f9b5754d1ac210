import { CategoryMonth } from '@/components/categories/CategoryMonth';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CategoryMonthRoute() {
  const { category = '', month = '' } = useRouteParams<'category' | 'month'>();
  return <CategoryMonth categoryId={category} month={month} />;
}
