import type { ReactNode } from 'react';

import { preventLineBreaks, Text } from './text';

const SEPARATOR = `${preventLineBreaks(' ·')} `;

/** Short items separated by dots. Lines wrap between items, never inside one. */
export function InlineList({ items }: { items: string[] }): ReactNode {
  return (
    <Text preset="detail" color="secondaryText">
      {items.map(preventLineBreaks).join(SEPARATOR)}
    </Text>
  );
}
