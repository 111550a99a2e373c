import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends message to the screen reader on mount and whenever it changes. null sends nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
