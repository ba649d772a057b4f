export async function deleteUserSubmissions() {}
