import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs a script from node_modules with this Node, which works without a shell on every platform. */
export function runPackageScript(script: string, args: string[], options: SpawnSyncOptions = {}) {
  return spawnSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules', script), ...args], {
    cwd: PROJECT_ROOT,
    ...options,
    encoding: 'utf8',
  });
}

export function runExpo(args: string[], cwd = PROJECT_ROOT): void {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  } as const;
  const { status, stderr } = runPackageScript('expo/bin/cli', args, { cwd, env });
  if (status !== 0)
    throw new Error(`expo ${args.join(' ')} exited with status ${String(status)}: ${stderr}`);
}
