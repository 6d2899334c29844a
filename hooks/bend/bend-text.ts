import { PROMPTS } from '@/constants/wording';

import { type Bend, bendSchema } from './schema';
import { readTypedNumber, spellClearly, type TypedNumber } from './typed-number';

const MILLIMETRES = /(mm|мм|ｍｍ|㎜)$/i;
const DEGREES = /([°º˚]|deg(rees?)?)$/i;

const NUMBER_FIELDS = ['diameterMm', 'bendRadiusMm', 'pieces', 'turnAngleDeg'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

const UNITS: Partial<Record<NumberField, RegExp>> = {
  diameterMm: MILLIMETRES,
  bendRadiusMm: MILLIMETRES,
  turnAngleDeg: DEGREES,
};

/** A bend as it stands in the form, with its four numbers still text. */
export type BendText = Omit<Bend, NumberField> & Record<NumberField, string>;

interface BendReading {
  /** Present only when no field has an error. */
  bend?: Bend;
  errors: Record<NumberField, string | undefined>;
}

function forEachField<Value>(get: (field: NumberField) => Value): Record<NumberField, Value> {
  const entries = NUMBER_FIELDS.map((field) => [field, get(field)]);
  return Object.fromEntries(entries) as Record<NumberField, Value>;
}

function brokenRule(bend: Bend, field: NumberField): string | undefined {
  return bendSchema.safeParse(bend).error?.issues.find(({ path }) => path[0] === field)?.message;
}

function fieldError(bend: Bend, field: NumberField, typed: TypedNumber): string | undefined {
  const { value, asThousands, advice } = typed;
  if (Number.isNaN(value)) return advice ? `${advice} ${PROMPTS[field]}` : PROMPTS[field];

  const rule = brokenRule(bend, field);
  const thousandsFit = asThousands && !brokenRule({ ...bend, [field]: asThousands }, field);
  if (!thousandsFit) return rule;

  return rule
    ? `${rule}. This was read as ${value} mm, so type ${asThousands}`
    : `This can be read two ways. Type ${asThousands} for thousands, or ${spellClearly(value)} if that is what you mean`;
}

export function readBend(text: BendText): BendReading {
  const typed = forEachField((field) => readTypedNumber(text[field], UNITS[field]));
  // NaN would make zod skip the cross-field rules. 0 does not, and is invalid in every field.
  const bend = { ...text, ...forEachField((field) => typed[field].value || 0) };
  const errors = forEachField((field) => fieldError(bend, field, typed[field]));
  return Object.values(errors).some(Boolean) ? { errors } : { bend, errors };
}

export function spellBend(bend: Bend): BendText {
  const { diameterType, divisions } = bend;
  return { diameterType, divisions, ...forEachField((field) => spellClearly(bend[field])) };
}
