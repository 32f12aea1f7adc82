export { common } from './common';
export { describeError, errorMessages } from './errors';
export { formatDuration, type Formats, formats, plural } from './formats';
export { useFormats, useLanguage, useMessages } from './hooks';
export { hyphenate } from './hyphenate';
export { chooseLanguage, type Language, localeStore } from './locale';
export { defineMessages, type Messages, translate } from './messages';
