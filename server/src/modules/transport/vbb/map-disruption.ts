import { CITY_CENTRE } from '../../../city.ts';
import { DAY_MS } from '../../../lib/durations.ts';
import { getBoundsAround, isInsideBounds } from '../../../lib/geo.ts';
import type { Disruption } from '../transport-schemas.ts';
import { MappingError, removeDuplicates } from './map-records.ts';
import { mapMessageTexts } from './map-remarks.ts';
import { mapStopLocation } from './map-stops.ts';
import { isLongDistance, mapLine } from './map-vehicle.ts';
import type { VbbMessage } from './response-schemas.ts';
import { formatInstant, getInstants, parseWallTime } from './wall-clock.ts';

/** Reaches every S-Bahn terminus. */
export const DISRUPTION_BOUNDS = getBoundsAround(CITY_CENTRE, 40_000);

/** An end date this far ahead, such as 2099-12-31, stands for "until further notice". */
const OPEN_END_THRESHOLD_MS = 10 * 365 * DAY_MS;

const LIFT_PATTERN = /aufz[uü]g|fahrst[uü]hl|elevator|\blifts?\b/i;
const PLANNED_PATTERN = /bau(stelle|arbeit|maßnahme)|constr|\bworks\b|geplant|\bplanned/i;
const UNPLANNED_PATTERN =
  /(un|nicht )geplant|(un|außer|ausser)planmä|\b(un|not |non-)(planned|scheduled)/i;

function getKind(message: VbbMessage): Disruption['kind'] {
  const categoryNames = message.messageCategory.map(({ name }) => name);
  const labels = [message.head, message.icon, ...categoryNames].join(' ');
  const isStationNotice = message.affectedProduct.length === 0;
  if (LIFT_PATTERN.test(isStationNotice ? `${labels} ${message.text}` : labels)) return 'lift';
  return PLANNED_PATTERN.test(labels) && !UNPLANNED_PATTERN.test(labels) ? 'planned' : 'acute';
}

function mapValidity(
  { sDate, sTime = '00:00', eDate, eTime = '23:59' }: VbbMessage,
  now: number,
): Pick<Disruption, 'validFrom' | 'validUntil'> {
  const end = eDate ? getInstants(parseWallTime(eDate, eTime)).later : Infinity;
  return {
    validFrom: sDate && formatInstant(getInstants(parseWallTime(sDate, sTime)).earlier),
    validUntil: end - now < OPEN_END_THRESHOLD_MS ? formatInstant(end) : undefined,
  };
}

/** Undefined for a message that is inactive, or only about long-distance trains or far stops. */
export function mapDisruption(message: VbbMessage, now: number): Disruption | undefined {
  const products = message.affectedProduct;
  const lines = products.flatMap((product) => {
    const line = mapLine(product);
    return line ? [{ ...line, operator: product.operator }] : [];
  });
  const stops = (message.affectedStops?.StopLocation ?? []).flatMap(
    (location) => mapStopLocation(location) ?? [],
  );
  if (message.act === false) return undefined;
  if (products.length > 0 && products.every(isLongDistance)) return undefined;
  if (stops.length > 0 && !stops.some((stop) => isInsideBounds(stop, DISRUPTION_BOUNDS))) {
    return undefined;
  }

  const { title, text } = mapMessageTexts(message);
  if (!title && !text) throw new MappingError('head, text: expected at least one');
  return {
    id: message.id,
    kind: getKind(message),
    title: title || text,
    text: title ? text : '',
    ...mapValidity(message, now),
    lines: removeDuplicates(lines, ({ name, product }) => `${product} ${name}`),
    stops: removeDuplicates(stops, ({ stopId }) => stopId),
  };
}
