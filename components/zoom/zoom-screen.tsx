import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { NOT_TO_SCALE, TAB_TITLES } from '@/constants/wording';
import { calculateBend, type Piece } from '@/hooks/bend/calculate';
import { pieceOn } from '@/hooks/bend/report';
import { drawPatternWithOrdinates } from '@/hooks/drawing/pattern';
import type { SizePx } from '@/hooks/drawing/projection';
import { INITIAL_ZOOM } from '@/hooks/drawing/zoom';
import type { BendJob } from '@/hooks/store/stored-format';
import { useDecimals } from '@/hooks/store/use-store';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

import { ZoomCanvas } from './zoom-canvas';
import { ZoomControls } from './zoom-controls';

const CAPTIONS = { end: 'Ordinates in mm', middle: 'In mm, each side of the centreline' };

interface ZoomScreenProps {
  job: BendJob;
  /** The end piece is shown instead if the job has no such piece. */
  requestedPiece: Piece;
}

export function ZoomScreen({ job, requestedPiece }: ZoomScreenProps): ReactNode {
  const styles = useStyles();
  const decimals = useDecimals();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const [canvas, setCanvas] = useState<SizePx>();
  const result = useMemo(() => calculateBend(job), [job]);
  const piece = pieceOn(requestedPiece, result) ?? 'end';
  const drawing = useMemo(
    () => drawPatternWithOrdinates({ result, piece, decimals }),
    [result, piece, decimals],
  );

  return (
    <Screen title={TAB_TITLES[piece]} actions={<ZoomControls zoom={zoom} onChange={setZoom} />}>
      <View style={styles.content}>
        <View
          style={styles.canvas}
          onLayout={({ nativeEvent: { layout } }) =>
            setCanvas({ widthPx: layout.width, heightPx: layout.height })
          }
        >
          {canvas && <ZoomCanvas drawing={drawing} canvas={canvas} zoom={zoom} setZoom={setZoom} />}
        </View>
        <Text preset="drawing" color="secondaryText" style={styles.caption}>
          {CAPTIONS[piece]}. {NOT_TO_SCALE}.
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1, gap: SPACE.xs, padding: SPACE.sm, backgroundColor: colors.surface },
  canvas: { flex: 1, overflow: 'hidden' },
  caption: { textAlign: 'center' },
}));
