import { GoalForm } from '@/components/goals/GoalForm';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function GoalFormRoute() {
  const { id } = useRouteParams<'id'>();
  return <GoalForm key={id} id={id} />;
}
