export async function unlinkUserPurchases() {}
