import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatByteCount, formatSize } from '../../export/labels';
import { estimateMemoryByteCount } from '../../export/memoryEstimate';
import { getLongEdge } from '../../export/sizes';
import type { Size } from '../../utils/geometry';

interface MemoryWarningProps {
  riskySize: Size;
  /** The long edge in effect; null for ticked sizes, which are never lowered. */
  longEdge: number | null;
  onOverride: () => void;
}

export function MemoryWarning({
  riskySize,
  longEdge,
  onOverride,
}: MemoryWarningProps) {
  const isLowered = longEdge !== null && longEdge < getLongEdge(riskySize);
  const cause = `${formatSize(riskySize)} needs about ${formatByteCount(estimateMemoryByteCount(riskySize))}`;
  return (
    <Notice
      tone="warning"
      message="This size may fail on this device"
      detail={isLowered ? `${cause}, so ${longEdge} is selected.` : `${cause}.`}
      action={
        isLowered && (
          <Button
            label={`Use ${getLongEdge(riskySize)} anyway`}
            onPress={onOverride}
          />
        )
      }
    />
  );
}
