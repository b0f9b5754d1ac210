import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { RepeatChip } from '@/lib/domain/chips';
import { nameAsSeen } from '@/lib/domain/text';

/** Labels a chip by its note, or else its category, and by both where two would look the same. */
export function useChipLabel(chips: RepeatChip[]): (chip: RepeatChip) => string {
  const getCategoryDisplay = useCategoryDisplay();
  const nameOf = ({ categoryId }: RepeatChip) => getCategoryDisplay(categoryId).name;
  const look = (chip: RepeatChip) => `${chip.amountYen} ${nameAsSeen(chip.note ?? nameOf(chip))}`;

  return (chip) => {
    if (!chip.note) return nameOf(chip);
    return chips.some((other) => other !== chip && look(other) === look(chip))
      ? `${chip.note} · ${nameOf(chip)}`
      : chip.note;
  };
}
