import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say the text when it, or its subject, changes. Browsers go by role. */
export function useAnnouncement(text: string | null, subject?: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, subject]);
}
