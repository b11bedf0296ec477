import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SubjectChips, type SubjectChipsProps } from '../../../components';
import { bank } from '../../../data/bank';
import type { Subject } from '../../../data/content';
import { admits } from '../../../study/selection';

export const isInSubjects = (subjects: readonly Subject[], questionId: string): boolean =>
  admits<Subject | undefined>(subjects, bank.questions.find(questionId)?.subject);

/** The subjects on one line that scrolls sideways, leaving the height to the list below. */
export function SubjectFilter(props: SubjectChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="px-gutter py-3"
    >
      <SubjectChips singleLine {...props} />
    </ScrollView>
  );
}
