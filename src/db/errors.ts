export class IncompatibleDatabaseError extends Error {
  override name = 'IncompatibleDatabaseError';

  constructor(dbName: string, schemaVersion: number) {
    super(`Database "${dbName}" has no migration path to schema version ${schemaVersion}`);
  }
}
