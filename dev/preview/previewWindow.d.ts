/** The values through which tests control and observe the preview's stand-ins. */
interface Window {
  previewApiUrl?: string;
  previewFontScale?: number;
  previewHapticCount?: number;
  previewIsOnMobileData?: boolean;
  /** Runs a statement on the app's open database. */
  previewQuery?: (sql: string, parameters: (string | number | null)[]) => Promise<unknown[]>;
  /** Set by the jump benchmark's baseline once it can jump. */
  previewScrollToIndex?: (verseIndex: number) => Promise<void>;
  previewSharedTexts?: string[];
}
