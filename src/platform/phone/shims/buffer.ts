import { Buffer } from '@craftzdog/react-native-buffer';

const slice = (encoding: string) =>
  function (this: Buffer, start?: number, end?: number) {
    return this.toString(encoding, start, end);
  };

function utf8Write(this: Buffer, text: string, offset = 0, length = this.length - offset) {
  return this.write(text, offset, length, 'utf8');
}

// ssh2 calls these undocumented methods of Node's Buffer.
Object.assign(Buffer.prototype, {
  utf8Slice: slice('utf8'),
  latin1Slice: slice('latin1'),
  hexSlice: slice('hex'),
  base64Slice: slice('base64'),
  utf8Write,
});
// ssh2 makes views with `Buffer[Symbol.species]`. Where Hermes lacks the symbol, both sides use the key `undefined`.
Object.defineProperty(Buffer, Symbol.species, { value: Buffer, configurable: true });
Object.assign(globalThis, { Buffer });

export { Buffer };
