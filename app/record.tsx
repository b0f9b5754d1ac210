import { RecordSheet } from '@/components/record/RecordSheet';
import type { RecordParams } from '@/hooks/useRecordDraft';
import { useTextParams } from '@/hooks/useTextParams';

export default function RecordRoute() {
  const params = useTextParams<keyof RecordParams>();
  // A link that arrives while the sheet is open starts it afresh.
  return <RecordSheet key={JSON.stringify(params)} params={params} />;
}
