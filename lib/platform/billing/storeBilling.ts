import * as iap from 'expo-iap';

import { PRO_PRODUCT_ID, type Billing, type Ownership, type PurchaseOutcome } from './billing';

// Every call starts here, so where the native module is absent (Expo Go) calls merely reject.
async function connect() {
  if (!(await iap.initConnection())) throw new Error('The store is not available');
}

async function getProduct() {
  await connect();
  const products = await iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  const product = products?.find(({ id }) => id === PRO_PRODUCT_ID);
  if (!product) throw new Error('The store does not list Pro');
  const familyShareable = 'isFamilyShareableIOS' in product && product.isFamilyShareableIOS;
  return { productId: product.id, price: product.displayPrice, familyShareable };
}

const isPaid = (purchase: iap.Purchase) =>
  purchase.productId === PRO_PRODUCT_ID &&
  purchase.purchaseState === 'purchased' &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

// Play refunds a purchase left unfinished for three days. A failure here is retried at the next check.
async function finish(purchase: iap.Purchase) {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function ownership(source: Ownership['source']): Promise<Ownership | null> {
  const purchase = (await iap.getAvailablePurchases()).find(isPaid);
  if (!purchase) {
    // iOS answers from a local cache, so an empty list counts only if the store itself answers too.
    await getProduct();
    return null;
  }
  return accept(purchase, source);
}

async function accept(purchase: iap.Purchase, source: Ownership['source']): Promise<Ownership> {
  await finish(purchase);
  const shared =
    'ownershipTypeIOS' in purchase && purchase.ownershipTypeIOS?.toLowerCase() === 'family_shared';
  return { source: shared ? 'family' : source, productId: purchase.productId };
}

async function outcomeOfError({ code }: { code?: string }): Promise<PurchaseOutcome> {
  if (code === iap.ErrorCode.UserCancelled) return 'cancelled';
  if (code === iap.ErrorCode.DeferredPayment) return 'pending';
  if (code !== iap.ErrorCode.AlreadyOwned) return 'error';
  return (await ownership('restore')) ? 'purchased' : 'error';
}

async function outcomeOfPurchase(purchase: iap.Purchase): Promise<PurchaseOutcome> {
  if (!isPaid(purchase)) return purchase.purchaseState === 'pending' ? 'pending' : 'error';
  await finish(purchase);
  return 'purchased';
}

async function purchase(): Promise<PurchaseOutcome> {
  await connect();
  const listeners: { remove(): void }[] = [];
  // Outcomes arrive as events, and iOS also throws. Whichever comes first decides.
  const decide = await new Promise<() => Promise<PurchaseOutcome>>((resolve) => {
    const failed = (error: { code?: string }) => resolve(() => outcomeOfError(error));
    const updated = (update: iap.Purchase) => {
      if (update.productId === PRO_PRODUCT_ID) resolve(() => outcomeOfPurchase(update));
    };
    listeners.push(iap.purchaseErrorListener(failed), iap.purchaseUpdatedListener(updated));
    const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } };
    // iOS sends no event for a transaction that it has delivered before, and only returns it.
    iap
      .requestPurchase({ type: 'in-app', request })
      .then((result) => [result ?? []].flat().forEach(updated), failed);
  });
  listeners.forEach((listener) => listener.remove());
  return decide();
}

export const storeBilling: Billing | null = {
  getProduct,
  purchase,
  async restore() {
    await connect();
    // This fails when its sign-in is cancelled. The device may know of the purchase without it.
    const isSynced = await iap.restorePurchases().then(
      () => true,
      () => false,
    );
    return (await ownership('restore')) ?? (isSynced ? null : 'cancelled');
  },
  onPurchased(listener) {
    // Subscribing throws where the native module is absent.
    const subscribing = Promise.resolve().then(() =>
      iap.purchaseUpdatedListener(
        async (update) => isPaid(update) && listener(await accept(update, 'purchase')),
      ),
    );
    subscribing.then(connect).catch(() => undefined);
    return () =>
      void subscribing.then(
        (subscription) => subscription.remove(),
        () => undefined,
      );
  },
  async getEntitlement() {
    await connect();
    return ownership('purchase');
  },
};
