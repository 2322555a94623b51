export interface PickedFile {
  uri: string;
  name: string;
  /** Absent if the file's provider does not report it. */
  byteCount?: number;
}

/** Opens the system's file picker. Resolves to `undefined` if the user cancels. */
export type PickAudioFile = () => Promise<PickedFile | undefined>;

/** Opens the system's share sheet. */
export type ShareText = (title: string, text: string) => Promise<void>;

/** Open while it is mounted: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  languageTag: string;
  isDark: boolean;
  onSelect(date: Date): void;
  onDismiss(): void;
}
