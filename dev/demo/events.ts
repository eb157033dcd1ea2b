import type { Demo } from './demoUser';

export async function seedEvents(_demo: Demo): Promise<void> {}
