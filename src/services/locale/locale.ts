export interface Locale {
  /** Returns a BCP 47 tag such as `en-US`. */
  getLanguageTag(): string;
  /** Returns an ISO 3166 code such as `US`, or null when the device has no region. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}
