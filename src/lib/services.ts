import type { ComponentType } from 'react';

import type { AnalyticsTransport } from './analytics/analytics';
import type { CalendarDate } from './dates/calendarDate';
import type { AppearanceSetting } from './settings/schema';

export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Clock = { getNow: () => Date };

export type AppLifecycle = {
  /** Calls `listener` on each foreground or background transition. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
};

export type TextFile = { fileName: string; text: string };

export type FileSharing = {
  /** Opens the share sheet with a JSON file. Also resolves when the user cancels. */
  shareFile: (file: TextFile) => Promise<void>;
  /**
   * Writes a JSON file to a directory that the user picks. Null where the share sheet does that.
   */
  saveToDirectory: ((file: TextFile) => Promise<'saved' | 'cancelled'>) | null;
  /** Deletes the cached copies of shared and picked files. */
  deleteCachedFiles: () => Promise<void>;
};

export type PickedFile = {
  sizeInBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the user's file. */
  deleteCopy: () => void;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};

export type HtmlDocument = { fileName: string; html: string };

export type Printer = {
  /** Opens the share sheet with `html` as a PDF. Also resolves when the user cancels. */
  sharePdf: (document: HtmlDocument) => Promise<void>;
  /** Resolves to 'opened' when the platform does not report the dialog's result. */
  printDocument: (document: HtmlDocument) => Promise<'opened' | 'cancelled'>;
};

export type DatePickerProps = {
  title: string;
  initialDate: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
};

export type SystemUi = {
  /** Applies `appearance` to the keyboard and native dialogs. */
  setAppearance: (appearance: AppearanceSetting) => void;
  setBackgroundColor: (color: string) => void;
  hideSplashScreen: () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
};

export type AccessibilityService = {
  announceMessage: (message: string) => void;
  /** Calls `listener` with the current setting and each change. Returns the unsubscriber. */
  subscribeToReducedMotion: (listener: (isReduced: boolean) => void) => () => void;
};

/** Everything that touches the device. An entry point passes it to `AppRoot`. */
export type Services = {
  appVersion: string;
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  lifecycle: AppLifecycle;
  analytics: AnalyticsTransport;
  sharing: FileSharing;
  filePicker: FilePicker;
  printer: Printer;
  /** Open while mounted. The caller unmounts it after `onSelect` or `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
  /** `dialNumber` rejects on a device that cannot call. */
  dialer: { dialNumber: (dialString: string) => Promise<void> };
  haptics: { playSelection: () => void };
  accessibility: AccessibilityService;
  systemUi: SystemUi;
};
