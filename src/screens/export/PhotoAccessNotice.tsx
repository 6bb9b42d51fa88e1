import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../providers/servicesContext';

export function PhotoAccessNotice() {
  const { photos } = useServices();
  return (
    <Notice
      tone="warning"
      message="Huefold can’t add to Photos"
      detail="Allow it in Settings, or use Share or Save to Files."
      action={
        photos.openAccessSettings && (
          <Button
            label="Open Settings"
            onPress={() => void photos.openAccessSettings?.()}
          />
        )
      }
    />
  );
}
