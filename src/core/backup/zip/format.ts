/** The signatures and fixed lengths of PKWARE's APPNOTE.TXT. */
export const LOCAL = { signature: 0x04034b50, bytes: 30 };
export const CENTRAL = { signature: 0x02014b50, bytes: 46 };
export const END = { signature: 0x06054b50, bytes: 22 };
export const END_64 = { signature: 0x06064b50, bytes: 56 };
export const LOCATOR_64 = { signature: 0x07064b50, bytes: 20 };

export const ZIP64_FIELD = 1;

/** A field that holds its highest value has the true one in a zip64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;

/** Its checksum takes about 12 ms on a phone. */
export const PIECE_BYTES = 2 ** 18;
