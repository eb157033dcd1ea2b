import type { Demo } from './demoUser';

export async function seedChat(_demo: Demo): Promise<void> {}
