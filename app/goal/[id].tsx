import { GoalDetail } from '@/components/goals/GoalDetail';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function GoalDetailRoute() {
  const { id = '' } = useRouteParams<'id'>();
  return <GoalDetail key={id} id={id} />;
}
