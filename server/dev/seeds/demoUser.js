// SKELETON: the owning feature replaces this file.
/** (pool); runs at every start, so it must be idempotent. */
export async function seedDemoUser() {}
