import { z } from 'zod';
import { AppError, type ErrorCode } from './errors';

/** Parses input, or refuses it with a message that names the field. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  code: ErrorCode = 'invalid-input',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new AppError(code, z.prettifyError(result.error));
  return result.data;
}
