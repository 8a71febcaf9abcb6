import { DateTime } from 'luxon';
import ical, { type ParameterValue, type VEvent } from 'node-ical';

import { TIME_ZONE } from '../../city.ts';
import { getEndOfDay, toBerlinTime } from '../../lib/berlin-time.ts';
import { DAY_MS } from '../../lib/durations.ts';
import { setProcessTimeZone } from '../../lib/process-time-zone.ts';
import { DEFAULT_EVENT_DURATION_MS } from './imported-item.ts';

// node-ical gives an all-day date as midnight in the time zone of the process. That must be
// Berlin's, for it to match the dates of RDATE and to give the same recurrenceId on every host.
setProcessTimeZone();

export type Occurrence = {
  /** The start that the series gives this occurrence, even if it was moved. */
  recurrenceId?: string;
  startsAt: Date;
  endsAt?: Date;
};

const SERIES_HORIZON_DAYS = 60;
const MAX_OCCURRENCE_COUNT = 500;

const FLOATING_TIME =
  /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME)?:(?=\d{8}T\d{6}(?!Z))/gm;

function extractComponents(calendar: string, name: string): string[] {
  return calendar
    .split(`\nBEGIN:${name}`)
    .slice(1)
    .map((rest) => `BEGIN:${name}${rest.split(`\nEND:${name}`)[0]}\nEND:${name}`);
}

/** Lines are folded by byte count. Joins those that would split a UTF-8 character. */
export function joinSplitCharacters(bytes: Buffer): Buffer {
  return Buffer.from(bytes.toString('latin1').replace(/\r?\n[ \t](?=[\x80-\xBF])/g, ''), 'latin1');
}

/**
 * Makes each VEVENT a calendar of its own. node-ical merges components with the same UID, which
 * lets one cancelled occurrence cancel its series, and throws for the file if one rule is invalid.
 */
export function splitCalendar(text: string): string[] {
  const calendar = text
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
  if (!/^BEGIN:VCALENDAR/m.test(calendar) || !/^END:VCALENDAR/m.test(calendar)) {
    throw new Error('expected a complete iCalendar document');
  }
  const timeZones = extractComponents(calendar, 'VTIMEZONE');
  return extractComponents(calendar, 'VEVENT').map((component) => {
    // Without a TZID, node-ical repeats at a fixed UTC time, which drifts at a clock change.
    const zonedComponent = component.replace(FLOATING_TIME, `$1;TZID=${TIME_ZONE}:`);
    return ['BEGIN:VCALENDAR', ...timeZones, zonedComponent, 'END:VCALENDAR'].join('\n');
  });
}

export function parseEvent(calendar: string): VEvent {
  const event = Object.values(ical.sync.parseICS(calendar)).find(
    (component) => component?.type === 'VEVENT',
  );
  if (!(event?.start instanceof Date) || Number.isNaN(event.start.getTime())) {
    throw new Error('expected a valid DTSTART');
  }
  return event;
}

export function readProperty(value: ParameterValue | undefined): string {
  return String((typeof value === 'object' ? value.val : value) ?? '').trim();
}

function listAdditionalStarts({ rdate = [] }: VEvent): Date[] {
  const properties = [rdate].flat() as ParameterValue[];
  return properties.flatMap((property) => {
    const zone = (typeof property === 'object' && property.params.TZID) || TIME_ZONE;
    return readProperty(property)
      .split(',')
      .map((value) => {
        const start = DateTime.fromISO(value, { zone });
        if (!start.isValid) throw new Error(`expected a date in RDATE, found "${value}"`);
        return start.toJSDate();
      });
  });
}

function listSeriesStarts(event: VEvent): Date[] {
  // expandOngoing misses an occurrence without an end, which is still listed after its start.
  const from = new Date(Date.now() - DEFAULT_EVENT_DURATION_MS);
  const to = new Date(Date.now() + SERIES_HORIZON_DAYS * DAY_MS);
  const ruleStarts = ical
    .expandRecurringEvent(event, { from, to, expandOngoing: true })
    .map(({ start }) => start);
  const exclusions = Object.values(event.exdate ?? {}).map(Number);
  const additionalStarts = listAdditionalStarts(event).filter(
    (start) => start <= to && !exclusions.includes(start.getTime()),
  );
  const starts = [...ruleStarts, ...additionalStarts];
  if (starts.length > MAX_OCCURRENCE_COUNT) {
    throw new Error(`expected at most ${MAX_OCCURRENCE_COUNT} occurrences, found ${starts.length}`);
  }
  return starts;
}

function getSpan(event: VEvent, start: Date): Omit<Occurrence, 'recurrenceId'> {
  const durationMs = (event.end ?? event.start).getTime() - event.start.getTime();
  if (event.datetype !== 'date') {
    const endsAt = durationMs > 0 ? new Date(start.getTime() + durationMs) : undefined;
    return { startsAt: new Date(start), endsAt };
  }
  const firstDay = toBerlinTime(start);
  const dayCount = Math.max(1, Math.round(durationMs / DAY_MS));
  return {
    startsAt: firstDay.toJSDate(),
    endsAt: getEndOfDay(firstDay.plus({ days: dayCount - 1 })),
  };
}

/** A series is expanded for the next 60 days; a single event or an override is one occurrence. */
export function listOccurrences(event: VEvent): Occurrence[] {
  if (event.recurrenceid || !(event.rrule || event.rdate)) {
    return [{ recurrenceId: event.recurrenceid?.toISOString(), ...getSpan(event, event.start) }];
  }
  return listSeriesStarts(event).map((start) => ({
    recurrenceId: start.toISOString(),
    ...getSpan(event, start),
  }));
}
