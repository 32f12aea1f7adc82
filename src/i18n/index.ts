export { common } from './common';
export { describeError, errorMessages } from './errors';
export { formatDuration, formats, plural } from './formats';
export { useFormats, useLanguage, useMessages } from './hooks';
export { hyphenate } from './hyphenate';
export { chooseLanguage, type Language } from './locale';
export { defineMessages, translate } from './messages';
