import type { ComponentType } from 'react';

export interface WebViewProps {
  url: string;
  /** `progress` runs from 0 to 1 for each page. */
  onProgress(progress: number): void;
  /** Reports the page's address after each redirect or followed link. */
  onUrlChange(url: string): void;
  onError(): void;
}

export type WebViewComponent = ComponentType<WebViewProps>;
