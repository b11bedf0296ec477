import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Body, Txt } from '../../components';
import { KANA, type SingleQuestion } from '../../data/content';
import { toggled } from '../../study/lists';
import { optionOrder } from '../../study/shuffle';
import { Caption } from './Caption';
import { OptionRow } from './OptionRow';
import { StatementRow } from './StatementRow';
import { Stem } from './Stem';
import type { QuestionProps } from './types';

export function SingleQuestionView({
  question,
  draft,
  seed,
  onEdit,
  notice,
}: QuestionProps<SingleQuestion>): ReactElement {
  const { statements = [] } = question;
  const { given, struck = [] } = draft;
  const marks = statements.map((_, index) => draft.marks?.[index] ?? null);
  return (
    <Body>
      {notice}
      <Caption question={question} />
      <Stem text={question.stem} />
      <View className="pt-4">
        {statements.map(({ text }, index) => (
          <StatementRow
            key={KANA[index]}
            label={KANA[index]}
            text={text}
            mark={marks[index]}
            onMark={mark => onEdit({ marks: marks.map((held, at) => (at === index ? mark : held)) })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="選択肢">
        {optionOrder(question, seed).map((option, place) => (
          <OptionRow
            key={option}
            number={place + 1}
            text={question.options[option]}
            isChosen={given === option}
            isStruck={struck.includes(option)}
            onChoose={() => onEdit({ given: option, struck: draft.struck?.filter(other => other !== option) })}
            onStrike={() => onEdit({ given: given === option ? undefined : given, struck: toggled(struck, option) })}
          />
        ))}
      </View>
      <Txt
        kind="small"
        tone="muted"
        className="pt-4"
      >{`右端の印で、${statements.length ? '○×を付けたり選択肢を消したりできます' : '違うと思う選択肢を消せます'}。`}</Txt>
    </Body>
  );
}
