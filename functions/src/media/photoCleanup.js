export async function deleteAbandonedPhotos() {}
