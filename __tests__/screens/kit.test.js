import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { DecisionHost, Field, Note, Sheet, Tappable, useAsk } from '../../src/components';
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

/** Renders each element in a tab, with the first tab focused, and returns the navigation container's ref. */
function renderTabs(firstElement, secondElement) {
  const Tab = createBottomTabNavigator();
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Tab.Navigator screenOptions={{ lazy: false }}>
        <Tab.Screen name="First">{() => firstElement}</Tab.Screen>
        <Tab.Screen name="Second">{() => secondElement}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>,
  );
  return navigationRef;
}

test('a sheet closes when its screen loses focus', () => {
  const onClose = jest.fn();
  const navigationRef = renderTabs(<Sheet title="年度" onClose={onClose} />, null);
  act(() => navigationRef.navigate('Second'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('only the focused screen announces its note', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderTabs(<Note text="focused" />, <Note text="unfocused" />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['focused']]);
});

describe('a checked radio control', () => {
  test('is a selected button on iOS', () => {
    render(<Tappable role="radio" aria-checked />);
    expect(screen.getByRole('button')).toBeSelected();
  });

  test('keeps its role and state on Android', () => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    render(<Tappable role="radio" aria-checked />);
    replacedPlatform.restore();
    expect(screen.getByRole('radio')).toBeChecked();
  });
});
