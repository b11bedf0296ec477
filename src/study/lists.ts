export const sumOf = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((sum, item) => sum + amount(item), 0);

/** The list with `item` taken out if it is there, and added if it is not. */
export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];

export const distinct = <T>(items: readonly T[]): T[] => Array.from(new Set(items));

export const idsOf = (items: readonly { id: string }[]): string[] => items.map(item => item.id);

export const questionIdsOf = (items: readonly { questionId: string }[]): string[] => items.map(item => item.questionId);

/** Orders days and ids by code unit, which is far quicker on a phone than `localeCompare`. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
