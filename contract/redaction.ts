/** Bounds the time that the patterns can take. */
const MAX_TEXT_LENGTH = 2000;

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z]+:\/\/\S+/gi, '[url]'],
  [/[^\s<>()"]+@[^\s<>()"]+/g, '[email]'],
  // Tokens, signatures and ids. A lowercase SQL identifier stays readable.
  [/(?=[\w-]*[A-Z\d-])[\w-]{22,}/g, '[token]'],
  // IPv4 addresses, coordinates and sign-in codes.
  [/\b\d{1,3}(\.\d{1,3}){3}\b|-?\b\d{1,3}\.\d+\b|\b\d{6}\b/g, '[number]'],
];

/** Removes personal data and credentials from an error message that is logged or reported. */
export function redactText(text: string): string {
  return REDACTIONS.reduce(
    (redacted, [pattern, replacement]) =>
      redacted.replace(pattern, replacement),
    text.slice(0, MAX_TEXT_LENGTH),
  );
}
