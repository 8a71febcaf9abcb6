import type { TimeReference } from './timeline.ts';

/** The content of a paging cursor or a refresh token: VBB's value and what it does not tell us. */
export type JourneyToken = {
  /** `scrB`, `scrF` or `ctxRecon`. Empty in a cursor that starts a new search at `reference`. */
  context: string;
  reference: TimeReference;
  stepFree: boolean;
};

const TOKEN_PATTERN = /^(departAt|arriveBy)\.(\d{1,13})\.(stepFree|any)\.(.*)$/s;

export function encodeToken({ context, reference, stepFree }: JourneyToken): string {
  return [reference.type, reference.instant, stepFree ? 'stepFree' : 'any', context].join('.');
}

export function decodeToken(token: string): JourneyToken | undefined {
  const [, type, instant, accessibility, context] = TOKEN_PATTERN.exec(token) ?? [];
  if (context === undefined) return undefined;
  return {
    context,
    reference: { type: type === 'arriveBy' ? 'arriveBy' : 'departAt', instant: Number(instant) },
    stepFree: accessibility === 'stepFree',
  };
}
