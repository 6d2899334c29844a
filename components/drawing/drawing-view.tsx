import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { type Drawing, getSegments, type PathRole } from '@/hooks/drawing/drawing';
import { formatDimensionPath, positionLabels } from '@/hooks/drawing/labels';
import { createProjection, type DrawingLayout, formatSvgPath } from '@/hooks/drawing/projection';
import { useColors, useTextScale } from '@/hooks/theme/use-theme';

import { DrawingLabel } from './drawing-label';

interface Layer {
  role: PathRole;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** In paint order. Each layer is a single `Path`, because every SVG element is a native view. */
const LAYERS: Layer[] = [
  { role: 'plate', fill: 'plate' },
  { role: 'selectedPlate', fill: 'selectedPlate' },
  { role: 'mark', stroke: 'outline', strokeWidth: 0.75 },
  { role: 'centreline', stroke: 'text', strokeWidth: 1, strokeDasharray: '8 3 2 3' },
  { role: 'edge', stroke: 'text', strokeWidth: 1.25 },
  { role: 'joint', stroke: 'cut', strokeWidth: 1.5 },
  { role: 'cut', stroke: 'cut', strokeWidth: 2.25 },
  { role: 'highlight', stroke: 'accent', strokeWidth: 3 },
];

interface DrawingViewProps {
  drawing: Drawing;
  layout: DrawingLayout;
  accessibilityLabel: string;
  testID?: string;
}

export const DrawingView = memo(function DrawingView({
  drawing,
  layout,
  accessibilityLabel,
  testID,
}: DrawingViewProps): ReactNode {
  const colors = useColors();
  const labels = positionLabels(drawing, layout, useTextScale());
  const projectPoint = createProjection(drawing.bounds, layout.frame);
  const dimensionPath = labels.map((label) => formatDimensionPath(label, projectPoint)).join('');
  const size = { width: layout.canvas.widthPx, height: layout.canvas.heightPx };

  return (
    <View accessible role="img" aria-label={accessibilityLabel} testID={testID} style={size}>
      <Svg {...size}>
        {LAYERS.map(({ role, fill, stroke, ...strokeStyle }) => {
          const segments = getSegments(drawing, role);
          if (segments.length === 0) return null;
          return (
            <Path
              key={role}
              d={formatSvgPath(segments, projectPoint)}
              fill={fill ? colors[fill] : 'none'}
              stroke={stroke ? colors[stroke] : 'none'}
              strokeLinejoin="round"
              {...strokeStyle}
            />
          );
        })}
        {dimensionPath !== '' && <Path d={dimensionPath} fill="none" stroke={colors.outline} />}
      </Svg>
      {labels.map(({ label, index, box }) => (
        <DrawingLabel key={index} label={label} box={box} />
      ))}
    </View>
  );
});
