import { createStore, type StoreApi } from "zustand/vanilla";

export interface Notice {
  kind: "info" | "error";
  message: string;
}

export interface NoticeState {
  notice: Notice | null;
  showInfo(message: string): void;
  showError(message: string): void;
  dismissNotice(): void;
}

export type NoticeStore = StoreApi<NoticeState>;

/** Holds the one message that is shown above every screen. */
export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set) => ({
    notice: null,
    showInfo: (message) => set({ notice: { kind: "info", message } }),
    showError: (message) => set({ notice: { kind: "error", message } }),
    dismissNotice: () => set({ notice: null }),
  }));
}
