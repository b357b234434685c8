import type { Unsubscribe } from './unsubscribe';

export type PhonePlatform = 'android' | 'ios';

export interface Device {
  platform: PhonePlatform;
  /** The user's languages, best first, such as `es-MX`. */
  languageTags(): string[];
  keepAwake(awake: boolean): void;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  /** Fires with false when the app goes to the background, and true on return. */
  onForeground(listener: (inForeground: boolean) => void): Unsubscribe;
}
