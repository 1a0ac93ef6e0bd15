import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns a function that does nothing on a screen that is mounted but not focused. */
function useAnnounce(): (text: string | undefined) => void {
  const navigation = use(NavigationContext);
  return text => {
    if (text && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  };
}

/** Announces `text` to screen readers on mount and on each change. iOS ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  const announceText = useEffectEvent(useAnnounce());
  useEffect(() => announceText(text), [text]);
}

/** Announces `text` each time that `changeKey` changes, and not on mount. */
export function useChangeAnnouncement(text: string | undefined, changeKey = text): void {
  const announceText = useEffectEvent(useAnnounce());
  const previousKeyRef = useRef(changeKey);
  useEffect(() => {
    if (changeKey !== previousKeyRef.current) {
      previousKeyRef.current = changeKey;
      announceText(text);
    }
  }, [changeKey, text]);
}
