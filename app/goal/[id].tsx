import { GoalDetail } from '@/components/goals/GoalDetail';
import { useTextParams } from '@/hooks/useTextParams';

export default function GoalDetailRoute() {
  const { id = '' } = useTextParams<'id'>();
  return <GoalDetail key={id} id={id} />;
}
