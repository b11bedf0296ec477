import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { TouchWatch } from '../components';
import { useServices } from '../hooks/useServices';
import { noteTouch } from '../store/actions/studyTime';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useLook } from '../theme/Look';
import { fonts, type Palette } from '../theme/tokens';
import { Screens } from './Screens';
import { Upkeep } from './Upkeep';

function navigationTheme(dark: boolean, { accent, paper, ink, line, wrong }: Palette): Theme {
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const bold = { ...regular, fontFamily: fonts.bold };
  return {
    dark,
    colors: { primary: accent, background: paper, card: paper, text: ink, border: line, notification: wrong },
    fonts: { regular, medium: regular, bold, heavy: bold },
  };
}

function Container(): ReactElement {
  const dispatch = useAppDispatch();
  const { hideSplash } = useServices();
  const { scheme, palette } = useLook();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(() => navigationTheme(scheme === 'dark', palette), [scheme, palette]);
  const onTouch = useCallback((): void => dispatch(noteTouch()), [dispatch]);
  const onReady = (): void => {
    setReady(true);
    hideSplash();
  };
  return (
    <TouchWatch onTouch={onTouch}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={onReady}>
        <Screens />
        {isReady && <Upkeep />}
      </NavigationContainer>
    </TouchWatch>
  );
}

/** A restore starts navigation afresh, so that no screen or form is left holding the old records. */
export function Navigator(): ReactElement {
  return <Container key={useAppSelector(state => state.status.restores)} />;
}
