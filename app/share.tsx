import { ShareSheet } from '@/components/share/ShareSheet';
import type { ShareParams } from '@/components/share/useCardText';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function ShareRoute() {
  return <ShareSheet params={useRouteParams<keyof ShareParams>()} />;
}
