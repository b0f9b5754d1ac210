import { HeldItemForm } from '@/components/later/HeldItemForm';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function HeldItemRoute() {
  const { id, amount } = useRouteParams<'id' | 'amount'>();
  return <HeldItemForm key={id} id={id} amount={amount} />;
}
