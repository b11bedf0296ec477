import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph, Tappable, Txt, type GlyphName } from '../components';
import { typeScale } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; title: string; glyph: GlyphName }[] = [
  { name: 'Home', title: 'ホーム', glyph: 'home' },
  { name: 'Practice', title: '演習', glyph: 'practice' },
  { name: 'Textbook', title: 'テキスト', glyph: 'textbook' },
  { name: 'Review', title: '復習', glyph: 'review' },
  { name: 'Me', title: 'マイページ', glyph: 'me' },
];

/** As in the system's own tab bars, labels keep their size: five must fit across the narrowest phone. */
const FIXED_SIZE = { fontSize: typeScale.tiny.size };

/** After Home has been drawn the other tabs are built one by one, so that a first visit does not wait for that. */
const PRELOAD_GAP_MS = 400;

type TabProps = (typeof TABS)[number] & { isActive: boolean; navigation: BottomTabBarProps['navigation'] };

const Tab = memo(({ name, title, glyph, isActive, navigation }: TabProps): ReactElement => {
  const isBuilt = useRef(false);
  useEffect(() => {
    isBuilt.current ||= isActive;
    if (isBuilt.current) return undefined;
    const place = TABS.findIndex(tab => tab.name === name);
    const timer = setTimeout(() => {
      isBuilt.current = true;
      navigation.preload(name);
    }, place * PRELOAD_GAP_MS);
    return () => clearTimeout(timer);
  }, [isActive, name, navigation]);
  const tone = isActive ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
      onPress={() => navigation.navigate(name, undefined, { merge: true })}
    >
      <Glyph name={glyph} tone={tone} />
      <Txt kind="tiny" tone={tone} bold={isActive} allowFontScaling={false} style={FIXED_SIZE}>
        {title}
      </Txt>
    </Tappable>
  );
});

export const tabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => (
  <View role="tablist" className="flex-row border-t border-line bg-paper" style={{ paddingBottom: insets.bottom }}>
    {TABS.map(tab => (
      <Tab key={tab.name} {...tab} isActive={state.routes[state.index].name === tab.name} navigation={navigation} />
    ))}
  </View>
);
