import type { VEvent } from 'node-ical';

import { convertHtmlToText } from '../../lib/html-to-text.ts';
import { isWebUrl, MAX_TEASER_LENGTH } from '../publishing/field-schemas.ts';
import {
  listOccurrences,
  parseEvent,
  readProperty,
  splitCalendar,
  type Occurrence,
} from './calendar-occurrences.ts';
import { isCancellationNotice } from './classification.ts';
import {
  MAX_FIELD_LENGTH,
  parseEntries,
  type ImportedItem,
  type ParsedSource,
} from './imported-item.ts';
import type { CalendarSource } from './source-list.ts';

type Component = { event: VEvent; occurrences: Occurrence[] };

const HTML_TAG = /<\/?(a|b|br|div|em|i|li|p|span|strong|ul)\b[^<>]*>/i;

function readDescription(event: VEvent): string {
  const description = readProperty(event.description).slice(0, MAX_FIELD_LENGTH);
  return HTML_TAG.test(description) ? convertHtmlToText(description) : description;
}

/** Only the origin of the calendar's URL is published, because its path may be secret. */
function getLink(event: VEvent, source: CalendarSource): string {
  const link = [readProperty(event.url), source.homepage ?? '', new URL(source.url).origin].find(
    isWebUrl,
  );
  if (!link)
    throw new Error('homepage: expected in sources.yaml, because an event has no http(s) URL');
  return link;
}

function getPosition(event: VEvent, source: CalendarSource): { lat?: number; lng?: number } {
  const geo: { lat: number; lon: number } | undefined = event.geo;
  return geo ? { lat: geo.lat, lng: geo.lon } : { lat: source.lat, lng: source.lng };
}

function isWithdrawn(event: VEvent): boolean {
  const states = [event.status, event.class].map((value) => readProperty(value).toUpperCase());
  return (
    states.some((state) => ['CANCELLED', 'PRIVATE', 'CONFIDENTIAL'].includes(state)) ||
    isCancellationNotice(readProperty(event.summary))
  );
}

function getUid({ uid, summary, start }: VEvent): string {
  return uid || `${readProperty(summary)} ${start.toISOString()}`;
}

function getComponentKey(event: VEvent, recurrenceId = ''): string {
  return `${getUid(event)} ${recurrenceId}`;
}

function buildItem(event: VEvent, occurrence: Occurrence, source: CalendarSource): ImportedItem {
  const description = readDescription(event);
  const venueAddress = [source.venue, source.address].filter(Boolean).join(', ');
  return {
    identity: `${source.id} ${getComponentKey(event, occurrence.recurrenceId)}`,
    type: 'event',
    title: readProperty(event.summary) || source.name,
    teaser: description || (source.venue ?? source.name),
    body: description.length > MAX_TEASER_LENGTH ? description : '',
    facts: {
      category: source.category ?? 'other',
      district: source.district,
      tags: source.tags,
      ...getPosition(event, source),
      address: venueAddress || readProperty(event.location),
      startsAt: occurrence.startsAt,
      endsAt: occurrence.endsAt,
      sourceUrl: getLink(event, source),
    },
  };
}

/** Of the components for the same series or override, the highest SEQUENCE counts. */
function indexComponents(components: Component[]): Map<string, Component> {
  return new Map(
    components
      .toSorted((first, second) => (first.event.sequence ?? 0) - (second.event.sequence ?? 0))
      .map((component) => [
        getComponentKey(component.event, component.event.recurrenceid?.toISOString()),
        component,
      ]),
  );
}

export function parseCalendar(text: string, source: CalendarSource): ParsedSource {
  const { items: components, warnings } = parseEntries(splitCalendar(text), (calendar) => {
    const event = parseEvent(calendar);
    return [{ event, occurrences: listOccurrences(event) }];
  });
  const componentsByKey = indexComponents(components);

  const items = [...componentsByKey.values()].flatMap(({ event, occurrences }) => {
    const series = componentsByKey.get(getComponentKey(event))?.event ?? event;
    if (isWithdrawn(event) || isWithdrawn(series)) return [];
    return occurrences
      .filter(({ recurrenceId }) => {
        const override = componentsByKey.get(getComponentKey(event, recurrenceId))?.event;
        return !override || override === event;
      })
      .map((occurrence) => buildItem({ ...series, ...event }, occurrence, source));
  });
  return { items, warnings };
}
