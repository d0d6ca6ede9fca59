let mockFelt = [];

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Heavy: "heavy" },
  NotificationFeedbackType: { Success: "success" },
  impactAsync: async (style) => void mockFelt.push(style),
  notificationAsync: async (type) => void mockFelt.push(type),
}));

beforeEach(() => {
  mockFelt = [];
});

/** What the hand has felt since the last call. */
export const takeHaptics = () => mockFelt.splice(0);
