// Has the screen reader say a text when it changes. iOS has no live regions to do that.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** With the `role` 'alert', it is also said when it first appears. */
export function useAnnouncement(text, role = 'status') {
  const said = useRef(role === 'alert' ? null : text);
  useEffect(() => {
    if (text && text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
}
