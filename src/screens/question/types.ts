import type { ReactNode } from 'react';
import type { Question } from '../../data/content';
import type { Draft } from '../../data/records';

export interface QuestionProps<Shown extends Question = Question> {
  question: Shown;
  draft: Draft;
  /** Orders the options. Without it they stand as written. */
  seed?: number;
  onEdit: (edit: Draft) => void;
  /** Stands above the stem. */
  notice?: ReactNode;
}
