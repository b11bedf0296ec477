import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Glyph, Note, Sheet, Tappable, Txt } from '../../../components';
import { WRITTEN_LIMIT } from '../../../data/content';
import type { OpenMock } from '../../../data/records';
import { excessLength, isAnswered } from '../../../study/grading';

interface Props {
  mock: OpenMock;
  questionIds: string[];
  current: number;
  onGo: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

function NumberGrid({ mock, questionIds, current, onGo }: Props): ReactElement {
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {questionIds.map((id, index) => {
        const done = isAnswered(mock.drafts[id]?.given);
        const flagged = mock.flagged.includes(id);
        return (
          <View key={id} className="w-[16.6%] p-0.5">
            <Tappable
              aria-label={`問${index + 1} ${done ? '解答済み' : '未解答'}${flagged ? ' 見直し' : ''}${index === current ? ' 表示中' : ''}`}
              className={`items-center justify-center rounded-button border-2 ${done ? 'bg-accent' : 'bg-wash'} ${index === current ? 'border-edge' : 'border-paper'}`}
              onPress={() => onGo(index)}
            >
              <Txt kind="small" bold={done} tone={done ? 'over-accent' : 'ink'}>
                {index + 1}
              </Txt>
              {flagged && (
                <View className="absolute right-0.5 top-0.5">
                  <Glyph name="flag" size={12} filled tone={done ? 'over-accent' : 'ink'} />
                </View>
              )}
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}

/** The navigator over all 60 questions, which leads on to the confirmation of handing in. */
export function PaperSheet(props: Props): ReactElement {
  const { mock, questionIds, onSubmit, onClose } = props;
  const [isConfirming, setConfirming] = useState(false);
  const givens = questionIds.map(id => mock.drafts[id]?.given);
  const blanks = givens.filter(given => !isAnswered(given)).length;
  const unfinished = givens.filter(given => Array.isArray(given) && isAnswered(given) && given.includes(null)).length;
  const tooLong = givens.findIndex(given => excessLength(given) > 0);

  const actions = (
    <>
      {isConfirming ? (
        <ActionButton label="提出して採点する" disabled={tooLong >= 0} onPress={onSubmit} />
      ) : (
        <ActionButton look="second" label="試験を終了する" onPress={() => setConfirming(true)} />
      )}
      <ActionButton look="quiet" label="解答に戻る" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={
        isConfirming
          ? '答案を提出しますか？'
          : `解答済み ${questionIds.length - blanks}問・見直し ${mock.flagged.length}問`
      }
      onClose={onClose}
      actions={actions}
    >
      {isConfirming ? (
        <>
          <Txt>
            {blanks ? `未解答が${blanks}問あります。未解答は0点になります。` : '未解答の問題はありません。'}
            {unfinished ? `空欄の残っている多肢選択式が${unfinished}問あります。` : ''}
            提出すると、解答は変更できません。
          </Txt>
          {tooLong >= 0 && (
            <Note
              isError
              text={`問${tooLong + 1}の解答が${WRITTEN_LIMIT}字を超えています。短くしてから提出してください。`}
            />
          )}
        </>
      ) : (
        <NumberGrid {...props} />
      )}
    </Sheet>
  );
}
