import { latin1At } from '../audio/bytes';
import { SAMPLE_RATE } from '../audio/grid';
import type { Decoder } from '../ports/audio';
import type { PickedFile } from '../ports/shell';
import { openContainer } from './containers';
import { ImportRefusal, refuseAs, type ImportSource } from './source';
import { isWave } from './wave-header';
import { openWave } from './wave-source';

/** Formats that some platforms decode, in one piece. The sizes are 20 to 25 minutes at the rates usual for speech. */
const WHOLE_FORMATS = [
  { format: 'AMR', magic: /^#!AMR/, maxBytes: 1_000_000 },
  { format: 'WMA', magic: /^0&\xb2u/, maxBytes: 5_000_000 },
  { format: 'AIFF', magic: /^FORM[^]{4}AIF[FC]/, maxBytes: 20_000_000 },
  { format: 'CAF', magic: /^caff/, maxBytes: 5_000_000 },
  { format: 'AU', magic: /^\.snd/, maxBytes: 10_000_000 },
  { format: 'Wave64', magic: /^riff\./, maxBytes: 20_000_000 },
  { format: 'WavPack', magic: /^wvpk/, maxBytes: 10_000_000 },
  { format: 'DSS', magic: /^[^]dss/, maxBytes: 2_000_000 },
  { format: 'DSS Pro', magic: /^[^](ds2|enc)/, maxBytes: 2_000_000 },
];

/** Goes by the content, because a file's extension is often wrong. That only names a format that is unknown. */
export async function openSource(file: PickedFile, decoder: Decoder): Promise<ImportSource> {
  const extension = /\.([a-z\d]{1,5})$/i.exec(file.name)?.[1]?.toUpperCase() ?? '?';
  if (file.size === 0) throw new ImportRefusal('no-sound', extension);
  const head = await file.read(0, 12);
  if (isWave(head)) return openWave(file, decoder).catch(refuseAs('damaged', 'WAVE'));

  const whole = WHOLE_FORMATS.find(({ magic }) => magic.test(latin1At(head, 0, 12)));
  if (!whole) {
    const source = await openContainer(file, decoder).catch(refuseAs('damaged', extension));
    if (!source) throw new ImportRefusal(/^(WAV|MP3|M4A|MP4)$/.test(extension) ? 'damaged' : 'unsupported', extension);
    return source;
  }
  const { format, maxBytes } = whole;
  if (file.size > maxBytes) throw new ImportRefusal('too-large', format);
  const samples = await decoder
    .decode(await file.read(0, file.size), SAMPLE_RATE)
    .catch(refuseAs('unsupported', format));
  return { format, seconds: samples.length / SAMPLE_RATE, sampleRate: SAMPLE_RATE, decode: (sink) => sink(samples) };
}
