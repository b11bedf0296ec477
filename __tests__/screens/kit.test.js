import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DecisionHost, Field, Sheet, useAsk } from '../../src/components';
import { LookProvider } from '../../src/theme/Look';

jest.useFakeTimers();

const field = (theme, props) => (
  <LookProvider theme={theme}>
    <Field label="メモ" defaultValue="初め" {...props} />
  </LookProvider>
);

test('a field is left alone during typing, and keeps its text when the phone turns dark', () => {
  render(field('light'));
  fireEvent.changeText(screen.getByLabelText('メモ'), '書き足した');
  screen.rerender(field('light', { defaultValue: '書き足した' }));
  const { defaultValue, value, maxLength } = screen.getByLabelText('メモ').props;
  expect([defaultValue, value, maxLength]).toEqual(['初め', undefined, undefined]);
  screen.rerender(field('dark'));
  expect(screen.getByLabelText('メモ').props.defaultValue).toBe('書き足した');
});

test("a field's error is spoken", () => {
  render(field('light', { error: '長すぎます。' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('長すぎます。');
});

test("a decision waits until a screen's own sheet has closed", () => {
  let ask;
  function Screen({ hasSheet }) {
    ask = useAsk();
    return hasSheet && <Sheet title="年度" />;
  }
  render(<Screen hasSheet />, { wrapper: DecisionHost });
  act(() => ask({ title: '保存できませんでした', text: '' }));
  expect(screen.queryByText('保存できませんでした')).toBeNull();
  screen.rerender(<Screen />);
  expect(screen.getByText('保存できませんでした')).toBeOnTheScreen();
});
