import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/use-theme';

const SIZE_PX = 24;

/** Stroked SVG paths on a 24 × 24 grid. An icon font would add 357 kB to the download. */
const ICON_PATHS = {
  back: 'M20 12H4M11 5l-7 7 7 7',
  chevronLeft: 'M15 5l-7 7 7 7',
  chevronRight: 'M9 5l7 7-7 7',
  expand: 'M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6',
  minus: 'M5 12h14',
  plus: 'M5 12h14M12 5v14',
  more: 'M11 5a1 1 0 1 0 2 0a1 1 0 1 0 -2 0M11 12a1 1 0 1 0 2 0a1 1 0 1 0 -2 0M11 19a1 1 0 1 0 2 0a1 1 0 1 0 -2 0',
  settings:
    'M3 7h9M18 7h3M3 17h3M12 17h9M12 7a3 3 0 1 0 6 0a3 3 0 1 0 -6 0M6 17a3 3 0 1 0 6 0a3 3 0 1 0 -6 0',
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color?: ColorName;
}

export function Icon({ name, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={SIZE_PX} height={SIZE_PX} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
