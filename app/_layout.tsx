export { ErrorScreen as ErrorBoundary } from "@/features/shell/ErrorScreen";
export { RootLayout as default } from "@/features/shell/RootLayout";

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
