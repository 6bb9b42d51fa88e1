import { useMutation } from '@tanstack/react-query';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { retainExportFiles } from '../../export/exportFiles';
import type { ExportOutput } from '../../export/runExport';
import { createVideoSnippet } from '../../export/videoSnippet';
import { useServices } from '../../providers/servicesContext';
import type { Wallpaper } from '../../services/device';
import type { OutputFile } from '../../services/fileExchange';
import { describeError } from '../../utils/errors';

interface StyledProps {
  hasIcon: boolean;
  style: StyleProp<ViewStyle>;
}

function CopySnippetButton({
  snippet,
  hasIcon,
  style,
}: StyledProps & { snippet: string }) {
  const { clipboard } = useServices();
  const { mutate: copySnippet } = useMutation({
    mutationFn: () => clipboard.writeText(snippet),
    onSuccess: () =>
      showToast(
        'HTML copied',
        'Put the video and its poster beside your page.',
      ),
    onError: error => showToast("Can't copy the HTML", describeError(error)),
  });
  return (
    <Button
      label="Copy HTML"
      icon={hasIcon ? 'code-slash-outline' : undefined}
      onPress={() => copySnippet()}
      style={style}
    />
  );
}

interface WallpaperButtonProps extends StyledProps {
  wallpaper: Wallpaper;
  file: OutputFile;
}

function WallpaperButton({
  wallpaper,
  file,
  hasIcon,
  style,
}: WallpaperButtonProps) {
  const { keyValueStore } = useServices();
  const { mutate: setWallpaper, isPending } = useMutation({
    mutationFn: () => {
      retainExportFiles(keyValueStore, [file]);
      return wallpaper.setWallpaper(file);
    },
    onError: error =>
      showToast("Can't set the wallpaper", describeError(error)),
  });
  return (
    <Button
      label="Set as wallpaper"
      icon={hasIcon ? 'phone-portrait-outline' : undefined}
      isBusy={isPending}
      onPress={() => setWallpaper()}
      style={style}
    />
  );
}

/** The action that only some results have: HTML for web videos, the wallpaper for one still. */
export function OutputAction({
  outputs,
  ...styledProps
}: StyledProps & { outputs: ExportOutput[] }) {
  const { wallpaper } = useServices();
  const snippets = outputs.flatMap(({ plan, size, path, poster }) =>
    poster
      ? createVideoSnippet({
          name: plan.name,
          size,
          videoPath: path,
          posterPath: poster.path,
        })
      : [],
  );
  if (snippets.length > 0) {
    return <CopySnippetButton snippet={snippets.join('\n')} {...styledProps} />;
  }
  const [output] = outputs;
  const isOneStill = outputs.length === 1 && output?.plan.format !== 'mp4';
  return (
    wallpaper &&
    output &&
    isOneStill && (
      <WallpaperButton wallpaper={wallpaper} file={output} {...styledProps} />
    )
  );
}
