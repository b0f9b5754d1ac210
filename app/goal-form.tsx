import { GoalForm } from '@/components/goals/GoalForm';
import { useTextParams } from '@/hooks/useTextParams';

export default function GoalFormRoute() {
  const { id } = useTextParams<'id'>();
  return <GoalForm key={id} id={id} />;
}
