import { z } from 'zod/v3';

import { nameFits } from '../bend/job-name';
import { bendFieldsSchema, checkCrossFieldRules, divisionsSchema } from '../bend/schema';

/** Every later release must open every earlier version: see docs/architecture.md. */
const FORMAT_VERSION = 1;

// `.datetime()` would compile this regex again for every value.
const timestampSchema = z.string().regex(z.datetimeRegex({}));

const jobSchema = bendFieldsSchema
  .extend({
    id: z.string().min(1),
    name: z.string().min(1).refine(nameFits),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(checkCrossFieldRules);

const pendingDeleteSchema = z.object({ jobId: z.string(), expiresAt: z.number() });

const jobsSchema = z.object({
  jobs: z.array(jobSchema),
  pendingDeletes: z.array(pendingDeleteSchema),
});

const settingsSchema = z.object({
  decimals: z.union([z.literal(1), z.literal(2)]),
  crashReporting: z.boolean(),
  lastDivisions: divisionsSchema,
});

export type BendJob = z.infer<typeof jobSchema>;
export type PendingDelete = z.infer<typeof pendingDeleteSchema>;
export type JobsState = z.infer<typeof jobsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export interface StoredFormat<State> {
  schema: z.ZodType<State>;
  initialState: State;
  /** Extracts the valid parts of a value that failed `schema`. */
  recoverState: (json: string) => State;
}

interface DecodeResult<State> {
  state: State;
  error?: 'corrupt' | 'newerVersion';
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * Matches a JSON object with no nested object, skipping braces inside strings. The repetition is
 * bounded because an unbalanced quote would otherwise extend a match to the end of the input.
 */
const FLAT_OBJECT = /\{\s*"\w+"\s*:(?:[^{}"]|"(?:[^"\\]|\\.)*"){0,500}\}/g;

/** Every record is a flat object, so intact ones can be extracted even from truncated JSON. */
function extractRecords<Item>(json: string, schema: z.ZodType<Item>): Item[] {
  const candidates = json.match(FLAT_OBJECT) ?? [];
  return candidates.flatMap((record) => schema.safeParse(parseJson(record)).data ?? []);
}

export const JOBS_FORMAT: StoredFormat<JobsState> = {
  schema: jobsSchema,
  initialState: { jobs: [], pendingDeletes: [] },
  recoverState: (json) => ({
    jobs: extractRecords(json, jobSchema),
    pendingDeletes: extractRecords(json, pendingDeleteSchema),
  }),
};

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  schema: settingsSchema,
  initialState: { decimals: 1, crashReporting: false, lastDivisions: 12 },
  recoverState: () => SETTINGS_FORMAT.initialState,
};

export function encodeState(state: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...state });
}

export function decodeState<State>(json: string, format: StoredFormat<State>): DecodeResult<State> {
  const value = parseJson(json);
  const version = z.object({ version: z.number() }).safeParse(value).data?.version ?? 0;
  if (version > FORMAT_VERSION) return { state: format.initialState, error: 'newerVersion' };

  const state = version === FORMAT_VERSION ? format.schema.safeParse(value).data : undefined;
  return state ? { state } : { state: format.recoverState(json), error: 'corrupt' };
}
