export { NewDictation as default } from '@/screens/new-dictation/new-dictation';
