import { Component, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Body, EmptyState, Page } from '../../components';
import { useServices } from '../../hooks/useServices';
import { NewerStoreError } from '../../store/persistence/journal';
import { LookProvider } from '../../theme/Look';

const NEWER_STORE = {
  title: 'アプリを更新してください',
  text: 'この端末の学習データは、新しいバージョンのアプリで保存されています。データはそのまま残してあります。',
};

const RENDER_ERROR = { title: '画面を表示できませんでした', text: 'ここまでの学習記録は保存されています。' };

function FaultPage({ error, onRestart }: { error: unknown; onRestart: () => void }): ReactElement {
  const { hideSplash } = useServices();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);
  const words =
    error instanceof NewerStoreError
      ? NEWER_STORE
      : { ...RENDER_ERROR, action: { label: 'ホームに戻る', onPress: onRestart } };
  return (
    <LookProvider>
      <Page>
        <Body>
          <EmptyState glyph="review" {...words} />
        </Body>
      </Page>
    </LookProvider>
  );
}

interface State {
  fault?: { error: unknown };
}

/** Turns a render error into a way back. Everything inside starts afresh from what is stored. */
export class FaultBoundary extends Component<PropsWithChildren, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { fault: { error } };
  }

  render(): ReactNode {
    const { fault } = this.state;
    return fault ? (
      <FaultPage error={fault.error} onRestart={() => this.setState({ fault: undefined })} />
    ) : (
      this.props.children
    );
  }
}
