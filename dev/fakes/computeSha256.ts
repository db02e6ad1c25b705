import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Pure JavaScript, so that the fakes agree on a phone, in a browser and in Jest. */
export function computeSha256(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}
