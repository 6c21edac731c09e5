export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the app store's subscription management page. */
  openSubscriptions(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
