export interface ScreenProtection {
  /** On iOS, blurs the app whenever it is not active. */
  enableAppSwitcherBlur: () => Promise<void>;
  /** On Android, blanks screenshots and the app switcher until every `key` is allowed again. */
  preventCapture: (key: string) => Promise<void>;
  allowCapture: (key: string) => Promise<void>;
}
