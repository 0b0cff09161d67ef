import path from 'node:path';
import { buildSync } from 'esbuild';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Returns the path of a script that plain Node can run. tsx needs WebAssembly, which --jitless lacks. */
export function bundleScript(entryPath: string): string {
  const outfile = path.join(createTemporaryDirectory(), 'script.cjs');
  const sqlitePath = require.resolve('better-sqlite3');
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    // The native module cannot be bundled, and is not resolvable by name from `outfile`.
    alias: { 'better-sqlite3': sqlitePath },
    external: [sqlitePath],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return outfile;
}
