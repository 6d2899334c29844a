import type { ReactNode } from 'react';

import {
  applyPan,
  applyScale,
  getMaxOffset,
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  type Zoom,
} from '@/hooks/drawing/zoom';

import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

const SCALE_STEP = 2;
/** Both are fractions of the viewport's width. */
const PAN_STEP = 0.75;
const CENTER = 0.5;

interface ZoomControlsProps {
  zoom: Zoom;
  onChange: (zoom: Zoom) => void;
}

export function ZoomControls({ zoom, onChange }: ZoomControlsProps): ReactNode {
  return (
    <>
      <IconButton
        icon="chevronLeft"
        label="Move left"
        disabled={zoom.offset === 0}
        onPress={() => onChange(applyPan(zoom, PAN_STEP))}
      />
      <IconButton
        icon="minus"
        label="Zoom out"
        disabled={zoom.scale === 1}
        onPress={() => onChange(applyScale(zoom, 1 / SCALE_STEP, CENTER))}
      />
      <Button label="Fit" onPress={() => onChange(INITIAL_ZOOM)} />
      <IconButton
        icon="plus"
        label="Zoom in"
        disabled={zoom.scale === MAX_ZOOM_SCALE}
        onPress={() => onChange(applyScale(zoom, SCALE_STEP, CENTER))}
      />
      <IconButton
        icon="chevronRight"
        label="Move right"
        disabled={zoom.offset === getMaxOffset(zoom.scale)}
        onPress={() => onChange(applyPan(zoom, -PAN_STEP))}
      />
    </>
  );
}
