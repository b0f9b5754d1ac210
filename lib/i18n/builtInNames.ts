import type { BuiltInId } from '@/lib/domain/categories';

import { builtIn } from './strings/categories';

/** A built-in's name in every language, since the device's language can change. */
export const builtInNames = (id: BuiltInId): string[] => [builtIn.en[id], builtIn.ja[id]];
