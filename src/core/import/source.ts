import { AppError, messageOf } from '../errors';

/** A foreign file, opened and not yet decoded. */
export interface ImportSource {
  /** The name that a refusal shows, such as "WAVE (GSM 6.10)". */
  format: string;
  /** What the file says or suggests; 0 if that is unknown. */
  seconds: number;
  sampleRate: number;
  /** Hands over the whole sound as mono samples, a piece at a time. The sink may change them. */
  decode(sink: Sink): Promise<void>;
}

export type Sink = (samples: Float32Array) => Promise<void>;

/** `too-large` is for the formats that can only be decoded in one piece. */
export type RefusalReason = 'unsupported' | 'damaged' | 'no-sound' | 'too-long' | 'too-large';

const WORDS: Record<RefusalReason, string> = {
  unsupported: 'cannot be decoded on this device',
  damaged: 'is damaged or incomplete',
  'no-sound': 'holds no sound',
  'too-long': 'is longer than 12 hours',
  'too-large': 'is too large to be decoded in one piece',
};

/** Why a file does not come in, with the name of its format. */
export class ImportRefusal extends AppError {
  constructor(
    readonly reason: RefusalReason,
    readonly format: string,
    cause?: unknown,
  ) {
    const code = reason === 'too-long' || reason === 'too-large' ? 'too-long' : 'undecodable';
    super(code, `The ${format} file ${WORDS[reason]}${cause ? `: ${messageOf(cause)}` : ''}`, { cause });
  }
}

/** Blames the file for what a parser or decoder threw. A full disk or a cancel stays what it is. */
export function refuseAs(reason: RefusalReason, format: string): (error: unknown) => never {
  return (error) => {
    const isOwn = error instanceof ImportRefusal || (error instanceof AppError && error.code !== 'undecodable');
    throw isOwn ? error : new ImportRefusal(reason, format, error);
  };
}
