/** Sets the IANA time zone until the current test ends. Defined in the `unit` project only. */
declare function setTimeZone(timeZone: string): void;
