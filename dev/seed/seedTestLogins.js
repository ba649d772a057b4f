export async function seedTestLogins() {}
