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

/** Opens the system's picker on mount, and names what it is editing. */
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
    let isMounted = true;
    picker
      .pickColor(getInitialColor(), color => isMounted && handleChange(color))
      .then(
        () => isMounted && handleClose(),
        () => isMounted && handleError(),
      );
    return () => {
      isMounted = false;
    };
  }, [picker]);

  return <SectionHeader icon="color-palette" title={title} />;
}
