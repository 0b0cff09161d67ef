import type { ESLint } from 'eslint';
import { runPackageScript } from '../../dev/node/runCommand';

const VIOLATIONS = [
  ["import '../db/store';", 'import/no-restricted-paths'],
  ["import '../../dev/chromium';", 'import/no-restricted-paths'],
  ["import 'react';", 'no-restricted-imports'],
  ['[2, 1].toSorted();', 'no-restricted-properties'],
  ['Object.groupBy([], String);', 'no-restricted-properties'],
  ['new Intl.Segmenter();', 'no-restricted-properties'],
  ['crypto.randomUUID();', 'no-restricted-globals'],
  ['Buffer.from([]);', 'no-restricted-globals'],
  ['/a/v.test("a");', 'no-restricted-syntax'],
  ['new Map().values().map(String);', 'no-restricted-syntax'],
].map(([code, ruleId], index) => ({ code, ruleId, line: index + 1 }));

let results: ESLint.LintResult[];

beforeAll(() => {
  const input = VIOLATIONS.map(({ code }) => code).join('\n');
  const args = ['--stdin', '--stdin-filename', 'src/domain/format.ts', '--format', 'json'];
  results = JSON.parse(
    runPackageScript('eslint/bin/eslint.js', args, { input }).stdout,
  ) as ESLint.LintResult[];
});

test.each(VIOLATIONS)('the linter rejects $code in the domain layer', ({ ruleId, line }) => {
  expect(results[0]?.messages).toContainEqual(expect.objectContaining({ ruleId, line }));
});
