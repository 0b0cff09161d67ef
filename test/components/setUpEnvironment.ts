import { TextDecoder } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

// jest-expo combines Expo's UTF-8-only TextDecoder with Node's Buffer, which no runtime does.
// @exodus/bytes sees the Buffer and expects Node's decoder.
Object.assign(globalThis, { TextDecoder });
