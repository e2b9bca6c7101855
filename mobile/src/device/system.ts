export type Unsubscribe = () => void;

export interface Sharing {
  /** Opens the share sheet. Closing it unused is no error. */
  share(message: string): Promise<void>;
}

export interface Links {
  /** The link that launched the app, if one did. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Unsubscribe;
  /** Hands a web or mail address to another app. Rejects when none takes it. */
  open(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
}
