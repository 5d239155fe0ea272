export interface SharedLink {
  title: string;
  url: string;
}

export interface ShareService {
  /** Opens the system share sheet. Also resolves when the user dismisses it. */
  shareLink(link: SharedLink): Promise<void>;
}
