/** The shapes of the bundled content, which `npm run content` builds from content/. */

export const SUBJECTS = ['basic', 'constitution', 'admin', 'civil', 'commercial', 'general'] as const;
export const FORMATS = ['single5', 'multiBlank', 'written'] as const;
export const DIFFICULTIES = [1, 2, 3] as const;

/** The labels of statements and blanks, in order. */
export const KANA = ['ア', 'イ', 'ウ', 'エ', 'オ', 'カ'] as const;

export type Subject = (typeof SUBJECTS)[number];
export type Format = (typeof FORMATS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];

export const POINTS: Record<Format, number> = { single5: 4, multiBlank: 8, written: 20 };
export const WRITTEN_LIMIT = 45;

interface QuestionBase {
  id: string;
  subject: Subject;
  topic: string;
  year: number;
  /** `"2023-12"`: the year and number of the real question whose theme this one takes. */
  modelledOn?: string;
  difficulty: Difficulty;
  stem: string;
  options: string[];
  optionNotes: string[];
  points: number;
  explanation: string;
  unitIds: string[];
}

export interface Statement {
  text: string;
  isTrue: boolean;
  note: string;
}

export interface SingleQuestion extends QuestionBase {
  format: 'single5';
  answer: number;
  asks?: 'true' | 'false';
  statements?: Statement[];
  fixedOrder?: boolean;
  standalone?: number[];
}

export interface BlankQuestion extends QuestionBase {
  format: 'multiBlank';
  answer: number[];
}

export interface WrittenQuestion extends QuestionBase {
  format: 'written';
  answer: string;
  keywords: string[];
  rubric: { element: string; points: number }[];
}

export type Question = SingleQuestion | BlankQuestion | WrittenQuestion;

export interface QuickItem {
  id: string;
  subject: Subject;
  topic: string;
  statement: string;
  isTrue: boolean;
  note: string;
  questionId?: string;
}

export interface Unit {
  id: string;
  subject: Subject;
  order: number;
  title: string;
  topics: string[];
  body: string;
  questionIds: string[];
}

export interface MockSet {
  id: string;
  title: string;
  questionIds: string[];
}

/** Maps an article or case to the ids of the content that cites it. */
export type CitationIndex = Record<string, { unitIds: string[]; questionIds: string[] }>;

export interface Content {
  questions: Question[];
  quickItems: QuickItem[];
  units: Unit[];
  mockSets: MockSet[];
  citations: CitationIndex;
  /** Separate from `citations`, so that rendering a link does not load the whole index. */
  lawNames: string[];
}
