import { OpenAPIHono } from '@hono/zod-openapi';

import { ApiError } from './errors.ts';

/** A router whose validation failures become 400 responses that name the parameter. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (result.success) return;
      const problems = result.error.issues.map(
        (issue) => `${issue.path.join('.') || result.target}: ${issue.message}`,
      );
      throw new ApiError('INVALID_PARAMETER', problems.join('; '));
    },
  });
}
