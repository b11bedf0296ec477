import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chips } from '../../../components';
import { bank } from '../../../data/bank';
import { SUBJECTS, type Subject } from '../../../data/content';
import { admits } from '../../../study/selection';
import { SUBJECT_NAMES } from '../../../wording/labels';

export const isInSubjects = (subjects: readonly Subject[], questionId: string): boolean =>
  admits<Subject | undefined>(subjects, bank.questions.find(questionId)?.subject);

/** The subjects on one line that scrolls sideways, leaving the height to the list below. */
export function SubjectFilter(props: { value: Subject[]; onChange: (subjects: Subject[]) => void }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="px-gutter py-3"
    >
      <Chips label="科目" options={SUBJECTS} nameOf={subject => SUBJECT_NAMES[subject]} {...props} />
    </ScrollView>
  );
}
