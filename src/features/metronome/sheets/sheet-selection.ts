export type SheetName =
  "menu" | "tempo" | "meter" | "subdivision" | "sound" | "practice" | "presets" | "new-preset" | "preset-changes";

export interface SheetSelection {
  /** The open sheet, or `null`. */
  sheetName: SheetName | null;
  onChangeSheet(name: SheetName | null): void;
}
