import type { Demo } from './demoUser';

export async function seedHighlights(_demo: Demo): Promise<void> {}
