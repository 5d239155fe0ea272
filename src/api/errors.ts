import { isAxiosError } from 'axios';
import { z } from 'zod';

export interface ErrorDescription {
  /** Text for the reader. */
  message: string;
  /** Text for the reader per invalid field; empty when no field is at fault. */
  fields: Record<string, string>;
  /** The API's stable identifier, such as `not_found`. */
  code?: string;
  /** Absent when no response arrived. */
  status?: number;
  retryAfterSeconds?: number;
}

const UNREACHABLE_MESSAGE = "Couldn't reach the server";
const SERVER_FAULT_MESSAGE = 'Swoop is having trouble. Try again in a moment.';
const UNKNOWN_FAULT_MESSAGE = 'Something went wrong. Try again.';

// Proxies and captive portals answer with bodies of their own, so the shape is checked.
const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
  retryAfterSeconds: z.number().optional(),
});

export function describeError(error: unknown): ErrorDescription {
  if (!isAxiosError(error)) {
    return { message: UNKNOWN_FAULT_MESSAGE, fields: {} };
  }
  if (!error.response) {
    return { message: UNREACHABLE_MESSAGE, fields: {} };
  }
  const { status } = error.response;
  const body = errorBodySchema.safeParse(error.response.data).data;
  if (!body || status >= 500) {
    return { message: SERVER_FAULT_MESSAGE, fields: {}, code: body?.code, status };
  }
  return { ...body, status };
}

/** True for a 4xx response: repeating the same request at once gives the same result. */
export function isClientError(error: unknown): boolean {
  const { status } = describeError(error);
  return status !== undefined && status >= 400 && status < 500;
}
