import type { Reminder } from '@swim/domain/meets/reminders';

/** `askable`: not granted, but the system's prompt can still be shown. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Notifier {
  /** Reminders last only while the page is open. */
  needsOpenPage: boolean;
  /** Lets reminders sound while the app is in front. While `isTiming`, they cover nothing. */
  presentInFront(isTiming: () => boolean): void;
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Absent where a page cannot open them. */
  openSettings?: () => Promise<void>;
  pending(): Promise<Pick<Reminder, 'id' | 'title' | 'body'>[]>;
  /** Replaces a pending reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the pending ones and those already shown. */
  clear(): Promise<void>;
  /** Reports each tapped reminder once, also the one that launched the app. Returns how to stop. */
  onTap(listener: (entryId: string) => void): () => void;
}
