/** Reads a typed number with a decimal point or comma. Empty text is null, and other text is NaN. */
export function parseNumberText(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

export function formatNumberText(value: number | null | undefined): string {
  return String(value ?? '');
}
