import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Note } from '../../../components';
import { KANA, type SingleQuestion, type Statement } from '../../../data/content';
import type { Attempt } from '../../../data/records';
import { isOptionTrue } from '../../../study/grading';
import { optionOrder } from '../../../study/shuffle';
import { markOf } from '../../../wording/labels';
import { Reason } from './Reason';

interface Props {
  question: SingleQuestion;
  attempt?: Attempt;
}

function StatementReasons({ question, statements, attempt }: Props & { statements: Statement[] }): ReactElement {
  const { given, marks = [], struck = [], correct } = attempt ?? {};
  const named = (option: number): string => `${option + 1}（${question.options[option]}）`;
  const misjudged = statements.flatMap(({ isTrue }, index) => (marks[index] === !isTrue ? KANA[index] : []));
  return (
    <>
      <View className="flex-row flex-wrap gap-2 py-3">
        <Badge tone="right" label={`答え ${named(question.answer)}`} />
        {typeof given === 'number' && (
          <Badge tone={correct ? 'right' : 'wrong'} label={`あなたの解答 ${named(given)}`} />
        )}
        {struck.length > 0 && (
          <Badge
            tone="muted"
            label={`消した選択肢 ${struck
              .map(option => option + 1)
              .sort()
              .join('・')}`}
          />
        )}
      </View>
      {correct && misjudged.length > 0 && (
        <Note text={`正解ですが、${misjudged.join('・')}に付けた印は逆でした。理由を確かめておきましょう。`} />
      )}
      {statements.map((statement, index) => {
        const mark = marks[index] ?? null;
        return (
          <Reason key={KANA[index]} label={KANA[index]} {...statement}>
            {mark !== null && (
              <Badge tone={mark === statement.isTrue ? 'muted' : 'wrong'} label={`あなたの印 ${markOf(mark)}`} />
            )}
          </Reason>
        );
      })}
    </>
  );
}

export function SingleReasons({ question, attempt }: Props): ReactElement {
  if (question.statements)
    return <StatementReasons question={question} statements={question.statements} attempt={attempt} />;
  return (
    <View className="pt-4">
      {optionOrder(question, attempt?.seed).map((option, place) => (
        <Reason
          key={option}
          label={String(place + 1)}
          isTrue={isOptionTrue(question, option)}
          text={question.options[option]}
          note={question.optionNotes[option]}
        >
          {option === question.answer && <Badge tone="right" label="答え" />}
          {option === attempt?.given && <Badge tone={attempt.correct ? 'right' : 'wrong'} label="あなたの解答" />}
          {attempt?.struck?.includes(option) && (
            <Badge tone={option === question.answer ? 'wrong' : 'muted'} label="消した選択肢" />
          )}
        </Reason>
      ))}
    </View>
  );
}
