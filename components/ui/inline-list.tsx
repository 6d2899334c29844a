import type { ReactNode } from 'react';

import { Text } from './text';

const NO_BREAK_SPACE = '\u00A0';

/** Short items on one line, separated by dots. Lines wrap between items, never inside one. */
export function InlineList({ items }: { items: string[] }): ReactNode {
  const unbreakableItems = items.map((item) => item.replaceAll(' ', NO_BREAK_SPACE));
  return (
    <Text preset="detail" color="secondaryText">
      {unbreakableItems.join(`${NO_BREAK_SPACE}· `)}
    </Text>
  );
}
