export interface Clock {
  getCurrentTime: () => Date;
  /** An IANA name such as "Europe/Berlin". */
  getTimeZone: () => string;
}

export interface LocalePreferences {
  /** A BCP 47 tag such as "en-US". */
  locale: string;
  regionCode: string | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
  /** Null when the device does not report it; the locale's default then applies. */
  uses24HourClock: boolean | null;
}

export interface Localization {
  getPreferences: () => LocalePreferences;
}

export interface Haptics {
  playImpact: () => Promise<void>;
}

export interface WakeLock {
  /** Keeps the screen on until every `tag` is released. */
  acquire: (tag: string) => Promise<void>;
  release: (tag: string) => Promise<void>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
