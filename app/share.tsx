import { ShareSheet } from '@/components/share/ShareSheet';
import type { ShareParams } from '@/components/share/useCardWords';
import { useTextParams } from '@/hooks/useTextParams';

export default function ShareRoute() {
  return <ShareSheet params={useTextParams<keyof ShareParams>()} />;
}
