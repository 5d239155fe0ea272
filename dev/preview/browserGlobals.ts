interface BrowserGlobals {
  /** Set by index.html. */
  previewConfig: { apiBaseUrl: string; rootTag: unknown };
  navigator: { clipboard: { writeText(text: string): Promise<void> } };
}

// Typed here because adding TypeScript's DOM library would also expose browser APIs to src/.
export const browserGlobals = globalThis as unknown as BrowserGlobals;
