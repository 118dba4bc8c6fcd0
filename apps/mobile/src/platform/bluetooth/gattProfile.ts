// Changing a UUID makes this version of the app invisible to every other version.
export const SERVICE_UUID = '05f686d0-5d9e-4917-a4c0-2e576687c501';
/** Carries frames from the central to the peripheral. */
export const WRITE_CHARACTERISTIC_UUID = '05f686d1-5d9e-4917-a4c0-2e576687c501';
/** Carries frames from the peripheral to the central. */
export const NOTIFY_CHARACTERISTIC_UUID = '05f686d2-5d9e-4917-a4c0-2e576687c501';
