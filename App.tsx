import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DecisionHost, NewsHost } from './src/components';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { Navigator } from './src/navigation/Navigator';
import { FaultBoundary } from './src/screens/fault/FaultBoundary';
import type { Services } from './src/services';
import { createStore } from './src/store/createStore';
import { useRecord } from './src/store/hooks';
import { LookProvider } from './src/theme/Look';

function OpenedStore({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  return <Provider store={store}>{children}</Provider>;
}

function ChosenLook({ children }: PropsWithChildren): ReactElement {
  const { theme, textSize } = useRecord('settings');
  return (
    <LookProvider theme={theme} textSize={textSize}>
      {children}
    </LookProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <FaultBoundary>
            <OpenedStore>
              <ChosenLook>
                <NewsHost>
                  <DecisionHost>
                    <Navigator />
                  </DecisionHost>
                </NewsHost>
              </ChosenLook>
            </OpenedStore>
          </FaultBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
