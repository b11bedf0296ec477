/** Finds statements in different questions that say nearly the same words. */
import { judgedOf, type Source } from '../source';

/** The share of three-character runs in common (Jaccard index) from which two statements count as one. */
const TOO_ALIKE = 0.7;

function trigramsOf(text: string): Set<string> {
  const bare = text.replace(/[、。（）「」\s]/g, '');
  return new Set(Array.from({ length: bare.length - 2 }, (_, start) => bare.slice(start, start + 3)));
}

export function checkDuplicates({ units }: Source): string[] {
  const statements = units
    .flatMap(unit => [
      ...unit.questions.flatMap(question =>
        question.shape === 'pick' || question.shape === 'pair'
          ? judgedOf(question).map(({ text }) => ({ id: question.id, text }))
          : [{ id: question.id, text: question.stem }],
      ),
      ...unit.quick,
    ])
    .map(({ id, text }) => ({ id, text, trigrams: trigramsOf(text) }));

  const holders = new Map<string, number[]>();
  const problems: string[] = [];
  statements.forEach(({ id, text, trigrams }, index) => {
    const shared = new Uint16Array(index);
    for (const trigram of trigrams) {
      const earlier = holders.get(trigram) ?? [];
      for (const other of earlier) shared[other] += 1;
      earlier.push(index);
      holders.set(trigram, earlier);
    }
    for (let at = 0; at < index; at += 1) {
      if (shared[at] < trigrams.size * TOO_ALIKE) continue;
      const other = statements[at];
      const likeness = shared[at] / (trigrams.size + other.trigrams.size - shared[at]);
      if (likeness >= TOO_ALIKE && other.id !== id) problems.push(`${id}: nearly repeats ${other.id}: ${text}`);
    }
  });
  return problems;
}
