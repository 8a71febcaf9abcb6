import { TIME_ZONE } from '../city.ts';

/** For a module whose library has no time zone option, and so works in that of the process. */
export function setProcessTimeZone(): void {
  process.env.TZ = TIME_ZONE;
}
