import { TAB_TITLES } from '@/constants/wording';

import type { BendResult, Piece } from './calculate';
import type { Decimals } from './format';

export type ResultTab = Piece | 'plate';

/** One tab of one job's result: what is on screen, and what Copy table and Share send. */
export interface Report {
  name: string;
  result: BendResult;
  tab: ResultTab;
  decimals: Decimals;
}

/** The piece that a tab lays out: none for plate sizes, or for a single mitre's middle. */
export function pieceOn(tab: ResultTab, result: BendResult): Piece | undefined {
  return tab === 'end' || (tab === 'middle' && result.middleCount > 0) ? tab : undefined;
}

export function tabHeading({ tab, result }: Report): string {
  const count = { end: 2, middle: result.middleCount, plate: 0 }[tab];
  return count > 0 ? `${TAB_TITLES[tab]} × ${count}` : TAB_TITLES[tab];
}
