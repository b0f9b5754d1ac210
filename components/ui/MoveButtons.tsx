import { useTranslation } from '@/lib/i18n/useTranslation';

import { IconButton } from './IconButton';

type Props = {
  name: string;
  testIDs: [up: string, down: string];
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: number) => void;
};

export function MoveButtons({ name, testIDs: [up, down], isFirst, isLast, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        testID={up}
        icon="arrow-up"
        label={`${t('common.moveUp')}: ${name}`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        testID={down}
        icon="arrow-down"
        label={`${t('common.moveDown')}: ${name}`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </>
  );
}
