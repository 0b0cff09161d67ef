import path from 'node:path';
import { buildSync } from 'esbuild';
import { PROJECT_ROOT } from './runCommand';

/** Returns the path of a script that plain Node can run. tsx needs WebAssembly, which --jitless lacks. */
export function bundleScript(entryPath: string): string {
  const outfile = path.join(
    PROJECT_ROOT,
    'node_modules/.cache',
    `${path.parse(entryPath).name}.cjs`,
  );
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return outfile;
}
