declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDbAdapter {
    loadDatabase(dbName: string, callback: (stored: unknown) => void): void;
    deleteDatabase(dbName: string, callback: (error?: Error) => void): void;
  }
}
