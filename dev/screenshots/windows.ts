/** Window sizes in points, each with the safe area of a device of that size. */
export const WINDOWS = [
  { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  { size: { width: 844, height: 390 }, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  { size: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
] as const;
