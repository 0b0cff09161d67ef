import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../../dev/node/runCommand';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectory';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const COLD_EXPORT_TIMEOUT_MS = 1_200_000;

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, COLD_EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function readOutput(extension: string) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    return readFileSync(
      path.join(directory, readdirSync(directory).find((name) => name.endsWith(extension)) ?? ''),
    );
  }

  test('is Hermes bytecode', () => {
    expect(readOutput('.hbc').toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the phone services and nothing from dev/ or test/', () => {
    const { sources } = JSON.parse(readOutput('.map').toString()) as { sources: string[] };
    expect(sources).toContain('/src/phone/phoneServices.ts');
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});
