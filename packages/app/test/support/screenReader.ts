import { AccessibilityInfo } from "react-native";

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

/** What a screen reader was last told to say. */
export const lastAnnounced = () => AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];
