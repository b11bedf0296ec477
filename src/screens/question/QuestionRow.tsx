import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Row, Txt } from '../../components';
import { bank } from '../../data/bank';
import type { Question } from '../../data/content';
import { placeOf } from '../../wording/labels';

/** The words that tell a question from its neighbours: a passage's opening rather than the instruction above it. */
function gistOf({ format, stem }: Question): string {
  const [first, second = first] = stem.split(/\n+/);
  return (format === 'written' ? first : second).trim().slice(0, 90);
}

interface Props {
  questionId: string;
  attemptId?: number;
  lead?: ReactNode;
  detail?: string;
  /** By default the row opens the explanation, which uses no quota. */
  onPress?: () => void;
}

export function QuestionRow({ questionId, attemptId, lead, detail, onPress }: Props): ReactElement | null {
  const navigation = useNavigation();
  const question = bank.questions.find(questionId);
  if (!question) return null;
  return (
    <Row
      lead={lead}
      detail={detail}
      onPress={onPress ?? (() => navigation.navigate('Explanation', { questionId, attemptId }))}
    >
      <Txt kind="small" tone="muted" bold>
        {placeOf(question)}
      </Txt>
      <Txt numberOfLines={2}>{gistOf(question)}</Txt>
    </Row>
  );
}
