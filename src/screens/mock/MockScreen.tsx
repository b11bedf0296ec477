import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, Footer, GlyphButton, Page, TopBar, useNews } from '../../components';
import { bank } from '../../data/bank';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { editMockDraft, goToMockQuestion, submitMock, toggleMockFlag } from '../../store/actions/mock';
import { useAppDispatch, useRecord } from '../../store/hooks';
import { idsOf } from '../../study/lists';
import { QuestionView } from '../question/QuestionView';
import { Countdown } from './components/Countdown';
import { PaperSheet } from './components/PaperSheet';

/** Leaving this screen in any way pauses the mock, with everything saved. */
export function MockScreen({ navigation }: StackProps<'Mock'>): ReactElement {
  const dispatch = useAppDispatch();
  const tell = useNews();
  const mock = useRecord('mock');
  const [showsPaper, setShowsPaper] = useState(false);
  useStudyTime('mock');

  const submit = useCallback((): boolean => {
    setShowsPaper(false);
    const sessionId = dispatch(submitMock());
    if (sessionId !== undefined) navigation.replace('MockResult', { sessionId });
    return sessionId !== undefined;
  }, [dispatch, navigation]);

  // If the paper cannot be saved it is closed all the same, and handed in when it is next opened.
  const onTimeUp = useCallback(
    (): void => (submit() ? tell('時間になったため、答案を提出しました') : navigation.goBack()),
    [navigation, submit, tell],
  );

  const questions = bank.questions.pick(mock?.questionIds ?? []);
  const index = Math.max(
    0,
    questions.findIndex(({ id }) => id === mock?.questionIds[mock.index]),
  );
  const question = questions.at(index);
  if (!mock || !question)
    return (
      <Page>
        <TopBar title="模擬試験" />
      </Page>
    );

  const go = (to: number): void => {
    setShowsPaper(to >= questions.length);
    if (to < questions.length) dispatch(goToMockQuestion(questions[to].id));
  };
  const pause = (): void => {
    tell('時計を止めました。続きから再開できます');
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Page>
      <TopBar title={`問${index + 1}`} lead={<GlyphButton glyph="pause" label="中断する" onPress={pause} />}>
        <Countdown onTimeUp={onTimeUp} />
        <GlyphButton
          glyph="flag"
          label="あとで見直す"
          checked={mock.flagged.includes(question.id)}
          onPress={() => dispatch(toggleMockFlag(question.id))}
        />
      </TopBar>
      <QuestionView
        key={question.id}
        question={question}
        draft={mock.drafts[question.id] ?? {}}
        onEdit={edit => dispatch(editMockDraft(question.id, edit))}
      />
      <Footer>
        <View className="flex-row gap-2">
          <ActionButton grow look="second" label="前へ" disabled={index === 0} onPress={() => go(index - 1)} />
          <ActionButton look="second" label="一覧・終了" onPress={() => setShowsPaper(true)} />
          <ActionButton grow label="次へ" onPress={() => go(index + 1)} />
        </View>
      </Footer>
      {showsPaper && (
        <PaperSheet
          mock={mock}
          questionIds={idsOf(questions)}
          current={index}
          onGo={go}
          onSubmit={submit}
          onClose={() => setShowsPaper(false)}
        />
      )}
    </Page>
  );
}
