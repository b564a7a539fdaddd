import { createHash } from 'node:crypto';

/** A generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const next = () =>
    createHash('md5').update(`${seed}/${drawCount++}`).digest().readUInt32BE() /
    2 ** 32;
  const getInteger = limit => Math.floor(next() * limit);
  return {
    next,
    /** From 0 to `limit - 1`. */
    getInteger,
    isBelow: probability => next() < probability,
    pick: values => values[getInteger(values.length)],
  };
}
