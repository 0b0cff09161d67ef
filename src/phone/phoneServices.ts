import { fromBase64 } from '@exodus/bytes/base64.js';
import { getRandomValues } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { customRandom } from 'nanoid';
import { trigger } from 'react-native-haptic-feedback';
import { captureRef } from 'react-native-view-shot';
import { openSqliteAdapter } from '../db/sqliteAdapter';
import { ID_ALPHABET, ID_LENGTH } from '../domain/ids';
import type { Services } from '../services';
import { fileExchange } from './fileExchange';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';

const HAPTIC_TYPES = {
  select: 'selection',
  record: 'impactLight',
  point: 'impactHeavy',
  win: 'notificationSuccess',
} as const;

export const phoneServices: Services = {
  openDatabaseAdapter: () =>
    openSqliteAdapter('league', new File(Paths.document, 'league.created')),
  clock: { getTime: Date.now },
  // Hermes has no global crypto, which nanoid's default generator requires.
  ids: {
    createId: customRandom(ID_ALPHABET, ID_LENGTH, (size) => getRandomValues(new Uint8Array(size))),
  },
  photoStore,
  photoPicker,
  files: fileExchange,
  haptics: { triggerHaptic: (event) => trigger(HAPTIC_TYPES[event]) },
  speech: {
    speakText: (text) => Speech.speak(text, { language: 'en' }),
    stopSpeech: () => void Speech.stop(),
  },
  wakeLock: {
    acquireLock() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
  },
  viewCapture: {
    // On iOS the default renderer returns a blank image for a view as large as a bracket.
    capturePng: async (view) =>
      fromBase64(
        await captureRef(
          { current: view },
          { format: 'png', result: 'base64', useRenderInContext: true },
        ),
      ),
  },
};
