export type PushPermission = 'unasked' | 'granted' | 'denied';

export interface PushAlert {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  ledgerId: string;
  title: string;
  body: string;
}

export interface Push {
  permission(): Promise<PushPermission>;
  /** The system prompts only the first time. */
  requestPermission(): Promise<PushPermission>;
  /** Reports taps on alerts, until the function that it returns is called. */
  register(onOpen: (ledgerId: string) => void): () => void;
  show(alert: PushAlert): Promise<void>;
  /** Absent where the app cannot lead there. */
  openSettings?: () => Promise<void>;
}
