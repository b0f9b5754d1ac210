import { RecordSheet } from '@/components/record/RecordSheet';
import type { RecordParams } from '@/hooks/useRecordDraft';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function RecordRoute() {
  return <RecordSheet params={useRouteParams<keyof RecordParams>()} />;
}
