import { CategoryForm } from '@/components/categories/CategoryForm';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CategoryFormRoute() {
  const { id } = useRouteParams<'id'>();
  return <CategoryForm key={id} id={id} />;
}
