import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import type { ServerConfig } from '../config';
import { hashText } from '../hashText';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): string {
  return hashText(token);
}

/** Keyed hash of `value`. `purpose` stops a signature from being valid for another use. */
export function signValue(
  config: ServerConfig,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', config.secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

export function isValidSignature(
  config: ServerConfig,
  purpose: string,
  value: string,
  signature: string,
): boolean {
  const expected = Buffer.from(signValue(config, purpose, value));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}

/** Identifies a normalized address in tables that must not store it. */
export function hashEmail(config: ServerConfig, email: string): string {
  return signValue(config, 'email', email);
}
