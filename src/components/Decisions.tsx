import { createContext, useContext, useReducer, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, type ButtonLook } from './ActionButton';
import { Sheet, SheetCountContext } from './Sheet';
import { Txt } from './Txt';
import { REST_MS } from './useRestingPress';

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
  // iOS never presents a second modal beside a first, so a decision waits for a screen's own sheet to close.
  const [openSheets, countSheet] = useReducer((open: number, change: number) => open + change, 0);
  // The second half of a double tap must not fall through to whatever the sheet was covering.
  const [isShielding, setShielding] = useState(false);
  const close = (): void => {
    setDecision(undefined);
    setShielding(true);
    setTimeout(() => setShielding(false), REST_MS);
  };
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
      <SheetCountContext value={countSheet}>{children}</SheetCountContext>
      {decision && openSheets === 0 && (
        <Sheet title={decision.title} onClose={close} actions={actions}>
          <Txt>{decision.text}</Txt>
        </Sheet>
      )}
      {isShielding && <View collapsable={false} className="absolute inset-0" />}
    </AskContext>
  );
}
