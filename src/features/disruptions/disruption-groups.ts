import type { Disruption, Line } from '@/api/types';
import { compareLines, getLineKey, type LineIdentity } from '@/features/lines/line';
import { uniqueBy } from '@/lib/collections';

export type LineGroup = { line: Line; disruptions: Disruption[] };

function includesLine(lines: LineIdentity[], line: LineIdentity): boolean {
  return lines.some((other) => getLineKey(other) === getLineKey(line));
}

export function filterByLines(disruptions: Disruption[], lines: LineIdentity[]): Disruption[] {
  return disruptions.filter((disruption) =>
    disruption.lines.some((line) => includesLine(lines, line)),
  );
}

/** A notice appears under each of its lines. */
export function groupByLine(
  disruptions: Disruption[],
  myLines: Line[],
): { myLineGroups: LineGroup[]; otherLineGroups: LineGroup[]; withoutLine: Disruption[] } {
  const groups = uniqueBy(
    disruptions.flatMap((disruption) => disruption.lines),
    getLineKey,
  )
    .sort(compareLines)
    .map((line) => ({ line, disruptions: filterByLines(disruptions, [line]) }));
  return {
    myLineGroups: groups.filter((group) => includesLine(myLines, group.line)),
    otherLineGroups: groups.filter((group) => !includesLine(myLines, group.line)),
    withoutLine: disruptions.filter((disruption) => disruption.lines.length === 0),
  };
}
