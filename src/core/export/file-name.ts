import { strToU8 } from 'fflate';

/** File systems take 255 bytes. This leaves room for the extension, a collision's number and a temporary suffix. */
export const MAX_STEM_BYTES = 180;

const WINDOWS_DEVICE = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;

/** A readable name that Windows, OneDrive, Dropbox and FTP servers all accept. Umlauts and other scripts stay. */
export function safeFileName(name: string, extension: string): string {
  const readable = name
    .normalize('NFC')
    .replace(/(\d):(?=\d)/g, '$1-')
    .replace(/ *\.\/\. */g, ' - ')
    .replace(/[/\\|]/g, '-')
    .replace(/"/g, "'")
    // eslint-disable-next-line no-control-regex
    .replace(/[\u0000-\u001f\u007f-\u009f:*?<>#%]/g, ' ')
    // Dropbox refuses emoji, and invisible characters can disguise a name.
    .replace(/[\ud800-\udfff]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]|\ufe0f/g, '')
    .replace(/_vti_/gi, '_vti-')
    .replace(/\s+/g, ' ')
    .replace(/^[ .~-]+/, '');
  let stem = readable.slice(0, MAX_STEM_BYTES);
  while (strToU8(stem).length > MAX_STEM_BYTES) stem = stem.slice(0, -1);
  stem = stem.replace(/[ .]+$/, '').replace(WINDOWS_DEVICE, '$1_');
  return `${stem || '_'}.${extension}`;
}
