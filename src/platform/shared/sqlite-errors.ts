import type { ErrorCode } from '@/core/errors';

/** By primary result code: CORRUPT, FULL and NOTADB. */
const ERROR_CODES: Record<number, ErrorCode> = { 11: 'database-damaged', 13: 'storage-full', 26: 'database-damaged' };

/** Takes extended result codes too. */
export const sqliteErrorCode = (resultCode = 0): ErrorCode => ERROR_CODES[resultCode & 0xff] ?? 'storage-failed';
