import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

const FILL = { flex: 1 };

/** Padding on both systems: an edge-to-edge Android window no longer shrinks for the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
