import type { Entitlement } from '@/lib/domain/model';

export const PRO_PRODUCT_ID = 'app.expensesavingtracker.pro';

export type BillingKind = 'store' | 'test' | null;
export type Product = { productId: string; price: string; familyShareable: boolean };
export type Ownership = Pick<Entitlement, 'source' | 'productId'>;
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'error';

/** `restore` and `getEntitlement` give null only when a store that was reached says no. Unknown rejects. */
export type Billing = {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Ownership | null | 'cancelled'>;
  getEntitlement(): Promise<Ownership | null>;
  /** For a purchase that completes by itself, as on a parent's approval. Returns how to stop listening. */
  onPurchased(listener: (ownership: Ownership) => void): () => void;
};
