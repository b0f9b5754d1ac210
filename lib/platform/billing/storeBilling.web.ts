import type { Billing } from './billing';

export const storeBilling: Billing | null = null;
