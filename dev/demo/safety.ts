import type { Demo } from './demoUser';

export async function seedSafety(_demo: Demo): Promise<void> {}
