import type { BuiltInId } from '@/lib/domain/categories';
import type { CategoryPreset } from '@/lib/domain/categoryPresets';

import { builtIn, presets } from './strings/categories';

/** A built-in's name in every language, since the device's language can change. */
export const builtInNames = (id: BuiltInId): string[] => [builtIn.en[id], builtIn.ja[id]];

export const presetNames = (id: CategoryPreset['id']): string[] => [presets.en[id], presets.ja[id]];
