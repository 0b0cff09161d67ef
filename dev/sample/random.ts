import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { requireValue } from '../../src/domain/errors';
import { ID_ALPHABET, ID_LENGTH } from '../../src/domain/ids';

const FLOAT_RESOLUTION = 2 ** 30;

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated.
  generator.unsafeJump?.();

  /** Uniform from 0 up to, but excluding, `bound`. */
  const nextInt = (bound: number) => unsafeUniformIntDistribution(0, bound - 1, generator);
  const nextFloat = () => nextInt(FLOAT_RESOLUTION) / FLOAT_RESOLUTION;
  return {
    nextInt,
    nextFloat,
    nextNormal: () =>
      Math.sqrt(-2 * Math.log(1 - nextFloat())) * Math.cos(2 * Math.PI * nextFloat()),
    pickItem: <Item>(items: readonly Item[]) =>
      requireValue(items[nextInt(items.length)], 'a random item'),
    createId: () =>
      Array.from({ length: ID_LENGTH }, () => ID_ALPHABET[nextInt(ID_ALPHABET.length)]).join(''),
  };
}
