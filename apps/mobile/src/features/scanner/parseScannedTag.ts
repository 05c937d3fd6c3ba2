import { ANIMAL_LIMITS } from '../../database';

const WEB_ADDRESS_PATTERN = /:\/\/|^www\./i;

/** Returns the tag that a barcode holds, or null for a web address or any other kind of text. */
export function parseScannedTag(code: string): string | null {
  // GS1 barcodes carry separator characters, and QR codes often end with a line break.
  const tag = code.replace(/\p{Cc}+/gu, ' ').trim();
  const isTag =
    tag !== '' && tag.length <= ANIMAL_LIMITS.tagLength && !WEB_ADDRESS_PATTERN.test(tag);
  return isTag ? tag : null;
}
