const DANGER = { icon: 'alert-circle-outline', tone: 'danger' } as const;

/** By the `kind` of a JourneyProblem. */
export const PROBLEM_STYLES = {
  tight: { icon: 'run-fast', tone: 'warning' },
  missed: DANGER,
  cancelled: DANGER,
} as const;
