import { useEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { PageBackground } from '../../components/PageBackground';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  createProjectFromPhoto,
  DEFAULT_PHOTO_SWATCH_COUNT,
} from '../../photo/projectFromPhoto';
import { SPACING } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';
import { ImportStage } from './ImportStage';
import { PaletteCard } from './PaletteCard';
import { SourcePicker } from './SourcePicker';
import { useImportLayout } from './useImportLayout';
import { usePhotoImport } from './usePhotoImport';

export function ImageImportScreen({
  navigation,
  route,
}: RootScreenProps<'ImageImport'>) {
  const insets = useSafeAreaInsets();
  const layout = useImportLayout();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { photo, status, pickImage } = usePhotoImport(route.params?.file);
  const [swatchCount, setSwatchCount] = useState(DEFAULT_PHOTO_SWATCH_COUNT);
  const project = useMemo(
    () => photo && createProjectFromPhoto(photo, swatchCount),
    [photo, swatchCount],
  );

  // In a short window, a message would appear below the visible part.
  useEffect(() => {
    if (status.kind === 'failed' || status.kind === 'denied') {
      scrollView.current?.scrollToEnd();
    }
  }, [status]);

  const handleCreate = () => {
    // The first tap of a double tap moves the focus, so the second does nothing.
    if (project && navigation.isFocused()) {
      navigation.replace('Editor', { newProject: project });
    }
  };

  return (
    <PageBackground>
      <ScreenHeader title="From image" />
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          layout.page,
          { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        <View style={layout.stage}>
          <ImportStage
            photo={photo}
            project={project}
            isLoading={status.kind === 'loading'}
          />
        </View>
        <View style={layout.controls}>
          <PaletteCard
            photo={photo}
            palette={project?.palette ?? []}
            swatchCount={swatchCount}
            onChangeSwatchCount={setSwatchCount}
            style={layout.palette}
          />
          <View style={[styles.actions, layout.actions]}>
            <SourcePicker
              status={status}
              hasPhoto={photo !== null}
              onPick={pickImage}
            />
            {project && (
              <Button
                variant="primary"
                icon="sparkles-outline"
                label="Create"
                disabled={status.kind === 'loading'}
                onPress={handleCreate}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  actions: { gap: 10 },
});
