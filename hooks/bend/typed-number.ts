import { TYPING_FAULTS } from '@/constants/wording';

import { formatExact } from './format';

const DIGIT = /\p{Nd}/u;
const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
/** "1,200" and "10.000" are decimals here, but may have been meant as thousands. */
const LOOKS_GROUPED = /^[1-9]\d{0,2}\.\d{3}$/;

const FAULTS = [
  { pattern: /^[-−–]/, advice: TYPING_FAULTS.negative },
  { pattern: /[/¼-¾⅐-⅞]/, advice: TYPING_FAULTS.fraction },
  { pattern: /\d[\s'’٬]\d|\d\.\d{3}\.\d/, advice: TYPING_FAULTS.grouped },
];

export interface TypedNumber {
  /** NaN when the text is not a plain decimal number. */
  value: number;
  /** The other reading, where the separator could have been meant for thousands. */
  asThousands?: number;
  /** Why the text was refused, where the cause can be told. */
  advice?: string;
}

/** Unicode keeps each script's digits in an unbroken run from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

/** Reads a number in any script's digits, with a comma or a dot, and optionally the field's unit. */
export function readTypedNumber(text: string, unit?: RegExp): TypedNumber {
  const plain = text
    .replace(/\p{Cf}/gu, '') // Direction marks, which come unseen with pasted text.
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[,٫،．，]/g, '.')
    .trim()
    .replace(unit ?? '', '')
    .trim();

  if (!DECIMAL.test(plain)) {
    return { value: NaN, advice: FAULTS.find(({ pattern }) => pattern.test(plain))?.advice };
  }
  const asThousands = LOOKS_GROUPED.test(plain) ? Number(plain.replace('.', '')) : undefined;
  return { value: Number(plain), asThousands };
}

/** A spelling that `readTypedNumber` reads back as this value and no other. */
export function spellClearly(value: number): string {
  const text = formatExact(value);
  return LOOKS_GROUPED.test(text) ? `${text}0` : text;
}
