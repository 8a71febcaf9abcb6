import type { Product } from '../../src/city.ts';
import type { Language } from '../../src/lib/languages.ts';
import { formatWallClock, getCurrentMinute, MINUTES_PER_DAY, parseWallClock } from './clock.ts';
import { PRODUCT_CLASSES } from './format-vehicle.ts';

const ALL_PRODUCTS_MASK = 127;
const TIMETABLE_PAST_MINUTES = 30 * MINUTES_PER_DAY;
const TIMETABLE_FUTURE_MINUTES = 335 * MINUTES_PER_DAY;

/** Becomes a response with VBB's `errorCode`. */
export class ServiceError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export function readLanguage(parameters: URLSearchParams): Language {
  return parameters.get('lang') === 'en' ? 'en' : 'de';
}

export function isProductRequested(parameters: URLSearchParams, product: Product): boolean {
  const mask = Number(parameters.get('products') ?? ALL_PRODUCTS_MASK);
  return (mask & PRODUCT_CLASSES[product].cls) !== 0;
}

export function readRequestedMinute(parameters: URLSearchParams): number {
  const currentMinute = getCurrentMinute();
  const { date, time } = formatWallClock(currentMinute);
  const minute = parseWallClock(parameters.get('date') ?? date, parameters.get('time') ?? time);
  if (Number.isNaN(minute)) throw new ServiceError('SVC_DATATIME', 'date or time is invalid');
  if (
    minute < currentMinute - TIMETABLE_PAST_MINUTES ||
    minute > currentMinute + TIMETABLE_FUTURE_MINUTES
  ) {
    throw new ServiceError('SVC_DATATIME_PERIOD', 'date is outside the timetable period');
  }
  return minute;
}
