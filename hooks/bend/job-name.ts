import dayjs from 'dayjs';

import { MAX_NAME_LENGTH } from '@/constants/limits';

const COPY_SUFFIX = ' copy';
/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_FILE_STEM_LENGTH = 50;

function firstCodePoints(text: string, count: number): string {
  return [...text].slice(0, count).join('');
}

/** One line, so that a pasted tab or line break cannot start a new spreadsheet cell. */
export function tidyName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function nameFits(name: string): boolean {
  return [...name].length <= MAX_NAME_LENGTH;
}

export function defaultName(now: Date): string {
  return `Bend ${dayjs(now).format('D MMM YYYY HH:mm')}`;
}

export function copyName(name: string): string {
  return firstCodePoints(name, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;
}

/** Only letters and digits survive, so a name can never act as a path. */
export function fileStem(name: string): string {
  const words = firstCodePoints(name, MAX_FILE_STEM_LENGTH).match(
    /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu,
  );
  return words?.join('-') ?? 'Bend';
}
