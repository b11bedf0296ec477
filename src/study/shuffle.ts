/** Seeded ordering. Attempts store the seed, so `optionOrder` must give the same order in every release. */
import type { Question } from '../data/content';

const MODULUS = 2_147_483_647;

export function hashOf(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) hash = (hash * 131 + text.charCodeAt(index)) % MODULUS;
  return hash;
}

/** Numbers in [0, 1) from a Lehmer generator. */
export function randomFrom(seed: number): () => number {
  let state = (seed % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  // Neighbouring seeds give nearly the same first numbers.
  next();
  next();
  return next;
}

/** The first `count` items of a seeded shuffle. */
export function shuffled<T>(items: readonly T[], seed: number, count = items.length): T[] {
  const random = randomFrom(seed);
  const result = items.slice();
  for (let place = 0; place < Math.min(count, result.length); place += 1) {
    const other = place + Math.floor(random() * (result.length - place));
    const item = result[other];
    result[other] = result[place];
    result[place] = item;
  }
  return result.slice(0, count);
}

/** Original option indexes in the order shown. Without a seed, or for a fixed order, nothing moves. */
export function optionOrder(question: Question, seed: number | undefined): number[] {
  const indexes = question.options.map((_, index) => index);
  const isFixed = question.format === 'single5' && question.fixedOrder;
  return seed === undefined || isFixed ? indexes : shuffled(indexes, seed + hashOf(question.id));
}
