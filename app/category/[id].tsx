import { CategoryDetail } from '@/components/categories/CategoryDetail';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CategoryDetailRoute() {
  const { id = '' } = useRouteParams<'id'>();
  return <CategoryDetail key={id} id={id} />;
}
