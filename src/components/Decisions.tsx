import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActionButton, type ButtonLook } from './ActionButton';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Decision {
  title: string;
  text: string;
  choices?: { label: string; look?: ButtonLook; onPress: () => void }[];
  /** The label of the button that only closes the sheet. */
  dismiss?: string;
}

const AskContext = createContext<(decision: Decision) => void>(() => {});

/** Puts a decision to the learner in a bottom sheet. */
export const useAsk = (): ((decision: Decision) => void) => useContext(AskContext);

export function DecisionHost({ children }: PropsWithChildren): ReactElement {
  const [decision, setDecision] = useState<Decision>();
  const close = useCallback((): void => setDecision(undefined), []);
  const { choices = [], dismiss = 'キャンセル' } = decision ?? {};
  const actions = (
    <>
      {choices.map(({ label, look, onPress }) => {
        const choose = (): void => {
          close();
          onPress();
        };
        return <ActionButton key={label} label={label} look={look} onPress={choose} />;
      })}
      <ActionButton label={dismiss} look={choices.length ? 'quiet' : 'second'} onPress={close} />
    </>
  );
  return (
    <AskContext value={setDecision}>
      {children}
      {decision && (
        <Sheet title={decision.title} onClose={close} actions={actions}>
          <Txt>{decision.text}</Txt>
        </Sheet>
      )}
    </AskContext>
  );
}
