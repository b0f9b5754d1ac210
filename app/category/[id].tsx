import { CategoryDetail } from '@/components/categories/CategoryDetail';
import { useTextParams } from '@/hooks/useTextParams';

export default function CategoryDetailRoute() {
  const { id = '' } = useTextParams<'id'>();
  return <CategoryDetail key={id} id={id} />;
}
