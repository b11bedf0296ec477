/** The Japanese names of the app's enums. */
import type { Difficulty, Format, Question, Subject } from '../data/content';
import type { Product } from '../data/records';

export const SUBJECT_NAMES: Record<Subject, string> = {
  basic: '基礎法学',
  constitution: '憲法',
  admin: '行政法',
  civil: '民法',
  commercial: '商法・会社法',
  general: '基礎知識',
};

export const FORMAT_NAMES: Record<Format, string> = { single5: '5肢択一', multiBlank: '多肢選択', written: '記述' };

export const DIFFICULTY_NAMES: Record<Difficulty, string> = { 1: '基本', 2: '標準', 3: '発展' };

export const PRODUCT_NAMES: Record<Product, string> = {
  monthly: '月額プラン',
  yearly: '年額プラン',
  lifetime: '買い切り',
};

export const WEEKDAY_NAMES = ['日', '月', '火', '水', '木', '金', '土'];

export function examYearName(year: number): string {
  if (year < 2019) return `平成${year - 1988}年度`;
  return `令和${year === 2019 ? '元' : year - 2018}年度`;
}

/** Says that a question is our own, and whose theme it takes. */
export const originOf = ({ year, modelledOn }: Question): string =>
  modelledOn ? `${examYearName(year)} 問${modelledOn.split('-')[1]}のテーマ・オリジナル問題` : '予想問題';

export const placeOf = ({ subject, topic }: Pick<Question, 'subject' | 'topic'>): string =>
  `${SUBJECT_NAMES[subject]}／${topic}`;

export const markOf = (isTrue: boolean): string => (isTrue ? '○' : '×');
