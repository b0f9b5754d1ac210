import { RecordSheet } from '@/components/record/RecordSheet';
import type { RecordParams } from '@/hooks/useRecordDraft';
import { useTextParams } from '@/hooks/useTextParams';

export default function RecordRoute() {
  return <RecordSheet params={useTextParams<keyof RecordParams>()} />;
}
