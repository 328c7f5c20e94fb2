/** The values through which tests control and observe the preview's stand-ins. */
interface Window {
  previewApiUrl?: string;
  previewFontScale?: number;
  previewHapticCount?: number;
  previewIsOnMobileData?: boolean;
  previewSharedTexts?: string[];
}
