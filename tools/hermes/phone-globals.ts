// Runs inside the VM: what a phone gets from React Native and from its newer Hermes.
import { TextDecoder, TextEncoder } from '@kayahr/text-encoding';
// The package's main entry gives a browser's own class.
import { AbortController } from 'abort-controller/dist/abort-controller';

Object.assign(globalThis, { AbortController, TextDecoder, TextEncoder });
