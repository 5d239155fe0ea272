/** `WidgetStore.kt` and `WidgetStore.swift` decode these fields. */
export interface WidgetItem {
  headline: string;
  /** The deep link that a tap opens. */
  url: string;
  timestampMs: number;
}

export interface WidgetService {
  setItems(items: WidgetItem[]): Promise<void>;
}
