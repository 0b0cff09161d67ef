import { abbreviateNames } from '../../src/domain/game/describe';
import {
  createSimilarNameFinder,
  getInitials,
  getNameError,
  normalizeName,
} from '../../src/domain/names';

test('a name is trimmed, collapsed and composed', () => {
  expect(normalizeName('  Jose\u0301 \t Luis\u200B ')).toBe('José Luis');
});

test.each([
  ['ava ', 'Ava'],
  ['JOSÉ', 'José'],
  ['STRASSE', 'Straße'],
])('"%s" duplicates "%s"', (input, name) => {
  expect(getNameError(input, [{ name }])).toBe(`The name ${name} is already taken`);
});

test.each([
  [' ', 'Enter a name'],
  ['🎲'.repeat(30), undefined],
  ['a'.repeat(31), 'Use 30 characters or fewer'],
])('the length of "%s" is counted in code points', (input, expected) => {
  expect(getNameError(input)).toBe(expected);
});

test.each([
  ['ava', 'A'],
  ['Mary Jo Smith', 'MS'],
  ['👩‍🚀 Kim', '👩‍🚀K'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Marc', ['Mark']],
  ['Zoe', ['Zoë']],
  ['mark', []],
  ['Ty', []],
  ['Player 2', []],
])('the names similar to "%s" are %j', (input, expected) => {
  const findSimilar = createSimilarNameFinder(
    ['Mark', 'Zoë', 'Cy', 'Player 1'].map((name) => ({ name })),
  );
  expect(findSimilar(input).map(({ name }) => name)).toEqual(expected);
});

test('abbreviated names stay distinct', () => {
  const names = [
    'Sam Featherstone',
    'Sam Fitzgerald',
    'Christopher B',
    'Christopher M',
    'Priya Ramanathan',
  ];
  const abbreviated = abbreviateNames(new Map(names.map((name) => [name, { name }])));
  expect([...abbreviated.values()].map(({ name }) => name)).toEqual([
    'Sam Feathe…',
    'Sam Fitzge…',
    'Chris…er B',
    'Chris…er M',
    'Priya R',
  ]);
});
