import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 2800;

const NewsContext = createContext<(text: string) => void>(() => {});

/** Shows passing news in a toast. */
export const useNews = (): ((text: string) => void) => useContext(NewsContext);

/** Renders the toast above the footer, or under the top bar if the keyboard would cover it. */
export function NewsHost({ children }: PropsWithChildren): ReactElement {
  const [news, setNews] = useState<{ text: string }>();
  const { top, bottom } = useSafeAreaInsets();
  const position = Keyboard.isVisible() ? { top } : { bottom };
  const tell = useCallback((text: string): void => setNews({ text }), []);
  useAnnouncement(news?.text);
  useEffect(() => {
    if (!news) return undefined;
    const timer = setTimeout(() => setNews(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news]);

  return (
    <NewsContext value={tell}>
      {children}
      {news && (
        <View className="pointer-events-none absolute inset-x-gutter mb-24 mt-16 items-center" style={position}>
          <Txt role="status" tone="paper" className="overflow-hidden rounded-button bg-ink px-4 py-3">
            {news.text}
          </Txt>
        </View>
      )}
    </NewsContext>
  );
}
