import { CategoryDetail } from '@/components/categories/CategoryDetail';
import { useRouteParams } from '@/hooks/useRouteParams';
import { isRecordMonth } from '@/lib/domain/days';

export default function CategoryDetailRoute() {
  const { id = '', month = '' } = useRouteParams<'id' | 'month'>();
  return <CategoryDetail key={id} id={id} month={isRecordMonth(month) ? month : undefined} />;
}
