import { z } from 'zod';

export function addProblem(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

/** Runs `check` whenever `fieldNames` are valid. By default, any invalid field prevents it. */
export function createFieldsCheck<Fields>(
  fieldNames: NoInfer<keyof Fields>[],
  check: (fields: Fields, context: z.RefinementCtx) => void,
): z.core.$ZodCheck<Fields> {
  function affectsFields({ code, path: [field] = [] }: z.core.$ZodRawIssue): boolean {
    if (field === undefined) return code === 'invalid_type';
    return fieldNames.some((name) => name === field);
  }
  return z.superRefine(check, { when: ({ issues }) => !issues.some(affectsFields) });
}
