import { createContext, useCallback, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Scrolling and typing report through this, since neither need begin with a touch on the page. */
export const TouchContext = createContext<() => void>(() => {});

/** Calls `onTouch` whenever the learner touches, scrolls or types inside it, and takes none of those from them. */
export function TouchWatch({ onTouch, children }: PropsWithChildren<{ onTouch: () => void }>): ReactElement {
  const tellOuter = useContext(TouchContext);
  const tellAll = useCallback((): void => {
    onTouch();
    tellOuter();
  }, [onTouch, tellOuter]);
  const watch = (): boolean => {
    onTouch();
    return false;
  };
  return (
    <TouchContext value={tellAll}>
      <View className="flex-1" onStartShouldSetResponderCapture={watch}>
        {children}
      </View>
    </TouchContext>
  );
}
