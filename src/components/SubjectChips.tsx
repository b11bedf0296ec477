import type { ReactElement } from 'react';
import { SUBJECTS, type Subject } from '../data/content';
import { SUBJECT_NAMES } from '../wording/labels';
import { Chips } from './Chips';

export interface SubjectChipsProps {
  value: readonly Subject[];
  onChange: (subjects: Subject[]) => void;
  singleLine?: boolean;
}

export function SubjectChips(props: SubjectChipsProps): ReactElement {
  return <Chips label="科目" options={SUBJECTS} nameOf={subject => SUBJECT_NAMES[subject]} {...props} />;
}
