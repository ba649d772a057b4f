import { updatePurchase } from './purchaseRepository.js';

/** Detaches an account from its purchases, which keep their devices and can be restored. */
export async function unlinkUserPurchases(services, userId) {
  const query = services.firestore.collection('purchases').where('userId', '==', userId);
  const { docs } = await query.select().get();
  for (const { id: purchaseId } of docs) {
    await updatePurchase(services, purchaseId, (purchase) =>
      purchase.userId === userId ? { ...purchase, userId: null } : purchase,
    );
  }
}
