import { useEffect, useEffectEvent } from 'react';
import type { Color } from '../../../../color/types';
import { SectionHeader } from '../../../../components/SectionHeader';
import type { SystemColorPicker } from '../../../../services/device';

interface SystemPickerLauncherProps {
  picker: SystemColorPicker;
  title: string;
  initialColor: Color;
  onChange: (color: Color) => void;
  onClose: () => void;
  /** Called when the system cannot present its picker. */
  onError: () => void;
}

/** Shows the system's picker while it is mounted, and names what it is editing. */
export function SystemPickerLauncher({
  picker,
  title,
  initialColor,
  onChange,
  onClose,
  onError,
}: SystemPickerLauncherProps) {
  const getInitialColor = useEffectEvent(() => initialColor);
  const handleChange = useEffectEvent(onChange);
  const handleClose = useEffectEvent(onClose);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    picker
      .pickColor(
        getInitialColor(),
        color => !signal.aborted && handleChange(color),
        signal,
      )
      .then(
        () => !signal.aborted && handleClose(),
        () => !signal.aborted && handleError(),
      );
    return () => controller.abort();
  }, [picker]);

  return <SectionHeader icon="color-palette" title={title} />;
}
