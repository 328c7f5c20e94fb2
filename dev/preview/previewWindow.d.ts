/** The values through which tests control and observe the preview's stand-ins. */
interface Window {
  previewApiUrl?: string;
  previewHapticCount?: number;
  previewIsOnMobileData?: boolean;
  previewSharedTexts?: string[];
}
