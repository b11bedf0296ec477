import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

type Effect = () => void | (() => void);

/** Cleans up inside the event itself: once the app has left the foreground, React may not get to run again. */
function whileForeground(effect: Effect): () => void {
  let running: { stop: ReturnType<Effect> } | undefined;
  const follow = (state: AppStateStatus): void => {
    if (state !== 'background' && state !== 'inactive') {
      running ??= { stop: effect() };
      return;
    }
    const stop = running?.stop;
    running = undefined;
    stop?.();
  };
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    follow('background');
  };
}

/** Runs a memoised effect each time the app comes to the foreground, and cleans it up when the app leaves. */
export function useForegroundEffect(effect: Effect): void {
  useEffect(() => whileForeground(effect), [effect]);
}

/** The same, but only while this screen is the one showing. */
export function useVisibleEffect(effect: Effect): void {
  useFocusEffect(useCallback(() => whileForeground(effect), [effect]));
}
