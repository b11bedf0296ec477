import { memo, useState, type ReactElement } from 'react';
import { ActionButton, Gauge, Glyph, Sheet, SubjectChips, Tappable, TopBar, Txt } from '../../../components';
import type { Subject } from '../../../data/content';
import { useSetting } from '../../../hooks/useSetting';
import { startQuick } from '../../../store/actions/quick';
import { useAppDispatch } from '../../../store/hooks';

/** The top of quick mode, with the choice of subjects. */
export const QuickBar = memo(({ index, count }: { index: number; count: number }): ReactElement => {
  const dispatch = useAppDispatch();
  const subjects = useSetting('quickSubjects');
  const [choosing, setChoosing] = useState<Subject[]>();
  const close = (): void => setChoosing(undefined);
  const restart = (): void => {
    close();
    if (choosing && subjects.onChange(choosing)) dispatch(startQuick());
  };
  const chosen = subjects.value.length ? `${subjects.value.length}科目` : '全科目';
  return (
    <>
      <TopBar title={`${index + 1} / ${count}問`}>
        <Tappable
          aria-label={`科目を選ぶ（${chosen}）`}
          className="flex-row items-center gap-1 px-3"
          onPress={() => setChoosing(subjects.value)}
        >
          <Txt kind="small">{chosen}</Txt>
          <Glyph name="down" size={16} />
        </Tappable>
      </TopBar>
      <Gauge label="一問一答の進み具合" share={(index + 1) / count} />
      {choosing && (
        <Sheet
          title="一問一答の科目"
          onClose={close}
          actions={<ActionButton label="この科目で始める" onPress={restart} />}
        >
          <SubjectChips value={choosing} onChange={setChoosing} />
        </Sheet>
      )}
    </>
  );
});
