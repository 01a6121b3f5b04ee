export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  onChange(listener: (isForeground: boolean) => void): () => void;
}
