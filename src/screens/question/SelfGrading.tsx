import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Body, CheckRow, GlyphButton, Group, Note, Txt, useAnnouncement } from '../../components';
import { WRITTEN_LIMIT, type WrittenQuestion } from '../../data/content';
import type { Given, SelfGrade } from '../../data/records';
import { excessLength, SCORE_STEP, tickElement, WRITTEN_PASS, writtenOf } from '../../study/grading';
import { FoldedStem } from './FoldedStem';
import { WrittenAnswers } from './WrittenAnswers';

interface Props {
  question: WrittenQuestion;
  given: Given | undefined;
  grade: SelfGrade;
  onEdit: (edit: { grade: SelfGrade }) => void;
}

export const SelfGrading = memo(({ question, given, grade, onEdit }: Props): ReactElement => {
  useAnnouncement(`自己採点 ${grade.score}点`);
  const adjust = (step: number): void =>
    onEdit({ grade: { ...grade, score: Math.min(question.points, Math.max(0, grade.score + step)) } });
  return (
    <>
      <Body>
        <FoldedStem question={question} />
        <WrittenAnswers question={question} text={writtenOf(given)} />
        {excessLength(given) > 0 && (
          <Note
            text={`本試験の解答欄は${WRITTEN_LIMIT}字です。はみ出した${excessLength(given)}字は採点に含めないでください。`}
          />
        )}
        <Group title="書けた要素にチェック">
          <Txt kind="small" tone="muted">
            言い回しが違っても、意味が同じなら得点です。キーワードがあっても、結論が逆なら得点になりません。
          </Txt>
          {question.rubric.map(({ element, points }, index) => (
            <CheckRow
              key={element}
              title={element}
              value={`${points}点`}
              checked={grade.ticked.includes(index)}
              onPress={() => onEdit({ grade: tickElement(question, grade, index) })}
            />
          ))}
        </Group>
      </Body>
      <View className="flex-row items-center border-t border-line py-1 pl-gutter pr-1">
        <View className="flex-1">
          <Txt bold>自己採点</Txt>
          <Txt kind="tiny" tone="muted">{`${WRITTEN_PASS}点以上で正解`}</Txt>
        </View>
        <GlyphButton glyph="minus" label={`${SCORE_STEP}点下げる`} onPress={() => adjust(-SCORE_STEP)} />
        <Txt kind="heading" className="min-w-24 text-center">{`${grade.score} / ${question.points}点`}</Txt>
        <GlyphButton glyph="plus" label={`${SCORE_STEP}点上げる`} onPress={() => adjust(SCORE_STEP)} />
      </View>
    </>
  );
});
