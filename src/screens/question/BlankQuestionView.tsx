import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Body } from '../../components';
import type { BlankQuestion } from '../../data/content';
import { blanksOf, fillBlank } from '../../study/grading';
import { optionOrder } from '../../study/shuffle';
import { Caption } from './Caption';
import { blankLabel, Stem } from './Stem';
import { TermTray } from './TermTray';
import type { QuestionProps } from './types';
import { usePassageScroll } from './usePassageScroll';

export function BlankQuestionView({
  question,
  draft,
  seed,
  onEdit,
  notice,
}: QuestionProps<BlankQuestion>): ReactElement {
  const blanks = blanksOf(draft.given);
  const [current, setCurrent] = useState(Math.max(0, blanks.indexOf(null)));
  const { scroller, viewport, content, keepParagraph, centreOn } = usePassageScroll();
  const [instruction, ...paragraphs] = question.stem.split(/\n+/);
  const terms = blanks.map(term => (term === null ? undefined : question.options[term]));

  const goTo = (blank: number): void => {
    setCurrent(blank);
    const paragraph = paragraphs.findIndex(text => text.includes(blankLabel(blank)));
    centreOn(paragraph, paragraphs[paragraph].indexOf(blankLabel(blank)) / paragraphs[paragraph].length);
  };

  const choose = (term: number): void => {
    const given = fillBlank(blanks, current, term);
    onEdit({ given });
    const isTakenBack = given[current] === null;
    const next = given.includes(null, current) ? given.indexOf(null, current) : given.indexOf(null);
    if (next >= 0 && !isTakenBack) goTo(next);
  };

  return (
    <View className="flex-1">
      <View ref={viewport} collapsable={false} className="flex-1">
        <Body ref={scroller}>
          <View ref={content} collapsable={false}>
            {notice}
            <Caption question={question} />
            <Stem text={instruction} />
            {paragraphs.map((text, paragraph) => (
              <View key={paragraph} ref={keepParagraph(paragraph)} collapsable={false} className="pt-3">
                <Stem text={text} terms={terms} current={current} onPressBlank={setCurrent} />
              </View>
            ))}
          </View>
        </Body>
      </View>
      <TermTray
        terms={question.options}
        order={optionOrder(question, seed)}
        blanks={blanks}
        current={current}
        onSwitch={goTo}
        onChoose={choose}
      />
    </View>
  );
}
