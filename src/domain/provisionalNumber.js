import { randomBytes } from '@noble/hashes/utils';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function createGroup() {
  return Array.from(
    randomBytes(4),
    byte => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length],
  ).join('');
}

export function createProvisionalNumber() {
  return `PROV-${createGroup()}-${createGroup()}`;
}
