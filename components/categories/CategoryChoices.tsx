import type { ViewProps } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import type { Category } from '@/lib/domain/model';

type Props = {
  /** Each chip's test id is `<name>-<category id>`. */
  name: string;
  categories: Category[];
  chosenId: string | null;
  onChoose: (id: string) => void;
  onChipLayout?: (id: string) => ViewProps['onLayout'];
};

/** A chip for each category, for the caller to lay out. */
export function CategoryChoices({ name, categories, chosenId, onChoose, onChipLayout }: Props) {
  const lookOf = useCategoryLooks();
  return categories.map(({ id }) => {
    const look = lookOf(id);
    return (
      <Chip
        key={id}
        testID={`${name}-${id}`}
        label={look.name}
        icon={look.icon}
        iconColor={look.color}
        chosen={id === chosenId}
        onLayout={onChipLayout?.(id)}
        onPress={() => onChoose(id)}
      />
    );
  });
}
