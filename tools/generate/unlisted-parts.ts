/** What ships inside the libraries' native code or the app's own data, and so is in no package.json. */
export const UNLISTED_PARTS = [
  {
    name: 'FFmpeg',
    terms: 'LGPL-2.1-or-later',
    credit:
      'On phones this app uses libraries from the FFmpeg project, linked dynamically. Their source is at https://ffmpeg.org.',
  },
  { name: 'OpenSSL', terms: 'Apache-2.0', credit: 'Copyright the OpenSSL Project Authors.' },
  {
    name: 'Opus, Vorbis and Ogg',
    terms: 'BSD-3-Clause',
    credit: 'Copyright the Xiph.Org Foundation and contributors.',
  },
  { name: 'miniaudio', terms: 'MIT-0', credit: 'Copyright David Reid.' },
  { name: 'Hermes', terms: 'MIT', credit: 'Copyright Meta Platforms, Inc. and affiliates.' },
  { name: 'SQLite', terms: 'blessing', credit: 'SQLite is in the public domain.' },
  {
    name: 'Asterisk core sounds',
    terms: 'CC-BY-SA-3.0',
    credit:
      'The noise reduction was trained on these recordings, some of which are under CC BY 3.0. None is in the app.',
  },
  {
    name: 'KLettres and KTuberling sounds (KDE)',
    terms: 'GPL-2.0-or-later',
    credit: 'The noise reduction was trained on these recordings. None is in the app.',
  },
];
