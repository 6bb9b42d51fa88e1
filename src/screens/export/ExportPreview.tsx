import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { FrameRequest } from '../../render/types';
import { SPACING } from '../../theme/tokens';
import { arrangeInRows } from './pictureRows';
import { PreviewPicture } from './PreviewPicture';

const PICTURE_GAP = 6;
/** In pixels. */
const RENDER_LONG_EDGE = { single: 900, inSet: 480 };

interface ExportPreviewProps {
  /** One for each file. */
  requests: FrameRequest[];
  isPlaying: boolean;
}

/** The picture of each file, in its own shape, centred in the parent. */
export function ExportPreview({ requests, isPlaying }: ExportPreviewProps) {
  const [bounds, handleLayout] = useLayoutSize();
  const layout = bounds && arrangeInRows(requests, bounds, PICTURE_GAP);
  const isSingle = requests.length === 1;

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      {layout?.rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((request, columnIndex) => (
            <PreviewPicture
              key={columnIndex}
              request={request}
              height={layout.rowHeight}
              renderLongEdge={RENDER_LONG_EDGE[isSingle ? 'single' : 'inSet']}
              isPlaying={isPlaying && isSingle}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    inset: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: PICTURE_GAP,
  },
  row: { flexDirection: 'row', gap: PICTURE_GAP },
});
