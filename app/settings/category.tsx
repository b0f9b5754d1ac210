import { CategoryForm } from '@/components/categories/CategoryForm';
import { useTextParams } from '@/hooks/useTextParams';

export default function CategoryFormRoute() {
  const { id } = useTextParams<'id'>();
  return <CategoryForm key={id} id={id} />;
}
