import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to a screen reader when it changes, unless the screen is unfocused. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (text && isFocused) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}
