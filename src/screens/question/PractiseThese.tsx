import type { ReactElement } from 'react';
import { ActionButton, Footer } from '../../components';
import { usePractice } from '../../hooks/usePractice';
import { useRecord } from '../../store/hooks';

/** The main action under a list of questions. By default it says how many of them one session will take. */
export function PractiseThese({
  questionIds,
  label,
}: {
  questionIds: readonly string[];
  label?: string;
}): ReactElement | null {
  const practice = usePractice();
  const { count } = useRecord('settings');
  const total = questionIds.length;
  if (total === 0) return null;
  const share = total > count ? `${total}問のうち${count}問を解く` : `この${total}問を解く`;
  return (
    <Footer>
      <ActionButton label={label ?? share} onPress={() => practice.workThrough(questionIds)} />
    </Footer>
  );
}
