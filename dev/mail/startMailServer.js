export async function startMailServer() {}
