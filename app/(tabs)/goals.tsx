export { GoalList as default } from '@/components/goals/GoalList';
