export interface Licence {
  name: string;
  /** An SPDX expression. */
  terms: string;
  /** An index into `texts`, which many packages share. */
  text: number;
}

/** Written by tools/generate whenever Metro starts. */
export declare const licences: Licence[];
export declare const texts: string[];
