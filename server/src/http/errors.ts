import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.output<typeof errorBodySchema>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  getBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

export class InvalidInputError extends HttpError {
  /** `fieldErrors` maps a field's path, such as `modules.0.title`, to a technical message. */
  constructor(
    readonly fieldErrors: Record<string, string>,
    code = 'invalid_input',
  ) {
    const messages = Object.entries(fieldErrors).map(([path, message]) => `${path}: ${message}`);
    super(400, code, messages.join('; '));
  }

  override getBody(): ErrorBody {
    return { ...super.getBody(), fieldErrors: this.fieldErrors };
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string, code = 'forbidden') {
    super(403, code, message);
  }
}

/** The one response for a record that is missing and for one that the actor may not see. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} ${id} not found`);
  }
}

export class ConflictError extends HttpError {
  private readonly userMessage: string;

  /** `userMessage` goes into the response and is fit to show to a member. `logMessage` goes to the log. */
  constructor({ code, userMessage, logMessage }: { code: string; userMessage: string; logMessage: string }) {
    super(409, code, logMessage);
    this.userMessage = userMessage;
  }

  override getBody(): ErrorBody {
    return { code: this.code, message: this.userMessage };
  }
}

export class RateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', message);
  }
}

/** Returns `record`, or throws the 404 for it. */
export function requireFound<Value>(record: Value | undefined, resourceName: string, id: string): Value {
  if (record === undefined) {
    throw new NotFoundError(resourceName, id);
  }
  return record;
}
