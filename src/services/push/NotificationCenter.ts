export interface ClusterNotification {
  clusterId: string;
  title: string;
  body: string;
}

export type OpenListener = (clusterId: string) => void;

/** The operating system's side of notifications: permission, display and taps. */
export interface NotificationCenter {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the OS still allows one. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  displayNotification(notification: ClusterNotification): Promise<void>;
  /**
   * Calls `listener` at least once for each tap, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToOpens(listener: OpenListener): () => void;
}
