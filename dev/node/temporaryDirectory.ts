import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'beer-die-'));
  directories.push(directory);
  return directory;
}

export function copyToTemporaryDirectory(source: string): string {
  const copy = createTemporaryDirectory();
  cpSync(source, copy, { recursive: true });
  return copy;
}

export function deleteTemporaryDirectories(): void {
  // Windows cannot delete an open file, and WatermelonDB never closes a database.
  if (process.platform === 'win32') return;
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
}
