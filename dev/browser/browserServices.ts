import { customAlphabet } from 'nanoid';
import { captureRef } from 'react-native-view-shot';
import { ID_ALPHABET, ID_LENGTH } from '../../src/domain/ids';
import type { Services } from '../../src/services';
import { chooseFile, downloadFile, readBlob } from './files';
import { openLokiAdapter } from './lokiAdapter';
import { photoPicker } from './photoPicker';
import { createPhotoStore } from './photoStore';
import { parseSampleRequest, populateIfEmpty } from './sampleDatabase';

export function createBrowserServices(query: URLSearchParams): Services {
  const sample = parseSampleRequest(query);
  const dbName = sample ? `sample-${sample.sizeName}-${sample.seed}` : 'league';
  const services: Services = {
    async openDatabaseAdapter() {
      const adapter = await openLokiAdapter(dbName);
      if (sample) await populateIfEmpty(services, adapter, sample);
      return adapter;
    },
    clock: { getTime: () => Date.now() },
    ids: { createId: customAlphabet(ID_ALPHABET, ID_LENGTH) },
    photoStore: createPhotoStore(dbName),
    photoPicker,
    haptics: { triggerHaptic: (event) => console.debug(`Haptic: ${event}`) },
    speech: {
      speakText: (text) => speechSynthesis.speak(new SpeechSynthesisUtterance(text)),
      stopSpeech: () => speechSynthesis.cancel(),
    },
    wakeLock: {
      acquireLock() {
        // A hidden or headless page is refused the lock.
        const request = navigator.wakeLock.request().catch(() => undefined);
        return () => void request.then((sentinel) => sentinel?.release());
      },
    },
    files: {
      async pickFile() {
        const file = await chooseFile('');
        return file && { name: file.name, size: file.size, readBytes: () => readBlob(file) };
      },
      shareFile: downloadFile,
    },
    viewCapture: {
      async capturePng(view) {
        const response = await fetch(
          await captureRef({ current: view }, { format: 'png', result: 'data-uri' }),
        );
        return readBlob(await response.blob());
      },
    },
  };
  return services;
}
