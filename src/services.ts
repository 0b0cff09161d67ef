import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { View } from 'react-native';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface IdSource {
  /** Returns `ID_LENGTH` characters of `ID_ALPHABET`. */
  createId(): string;
}

export const PHOTO_DIRECTORY = 'table-photos';

/** Stores table photos. Paths are relative to the document directory, under `PHOTO_DIRECTORY`. */
export interface PhotoStore {
  savePhoto(path: string, jpeg: Uint8Array): Promise<void>;
  /** Resolves to null if the file is missing. */
  readPhoto(path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI for an Image, or to null if the file is missing. */
  getPhotoUri(path: string): Promise<string | null>;
  /** Succeeds if the file is already missing. */
  deletePhoto(path: string): Promise<void>;
  listPhotos(): Promise<string[]>;
}

export const PHOTO_FORMAT = { width: 1600, height: 900, quality: 0.8 };

export type PhotoSource = 'camera' | 'gallery';
export type PhotoPickFailure =
  'cameraDenied' | 'galleryDenied' | 'cameraUnavailable' | 'unreadable';
export type PhotoPickResult =
  | { readonly status: 'picked'; readonly jpeg: Uint8Array }
  | { readonly status: 'cancelled' }
  | { readonly status: 'failed'; readonly reason: PhotoPickFailure };

export interface PhotoPicker {
  /** Crops to `PHOTO_FORMAT`. Never settles if an iOS user cancels the crop after the camera. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  openPermissionSettings(): Promise<void>;
}

export type HapticEvent = 'select' | 'record' | 'point' | 'win';

export interface Haptics {
  triggerHaptic(event: HapticEvent): void;
}

export interface Speech {
  speakText(text: string): void;
  stopSpeech(): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export interface PickedFile {
  readonly name: string;
  /** In bytes. Known before reading, so that an oversized file is never loaded. */
  readonly size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  readonly name: string;
  readonly mimeType: string;
  /** Consecutive parts of the content, so that a large file is written without one long stall. */
  readonly chunks: readonly Uint8Array[];
}

export interface FileExchange {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Also resolves if the user cancels the share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface ViewCapture {
  capturePng(view: View): Promise<Uint8Array>;
}

/** Everything that the app needs from its platform. Each entry point supplies its own. */
export interface Services {
  readonly openDatabaseAdapter: () => Promise<DatabaseAdapter>;
  readonly clock: Clock;
  readonly ids: IdSource;
  readonly photoStore: PhotoStore;
  readonly photoPicker: PhotoPicker;
  readonly haptics: Haptics;
  readonly speech: Speech;
  readonly wakeLock: WakeLock;
  readonly files: FileExchange;
  readonly viewCapture: ViewCapture;
}
