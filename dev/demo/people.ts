import type { Demo } from './demoUser';

export async function seedPeople(_demo: Demo): Promise<void> {}
