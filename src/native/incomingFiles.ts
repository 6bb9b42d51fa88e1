import { nativeFileAccess } from 'huefold-native';
import { Linking } from 'react-native';
import type { ExternalFile, FileExchange } from '../services/fileExchange';
import { throwUnreadableFileError } from './nativeErrors';

const FILE_URI_PATTERN = /^(file|content):/;

async function describeFile(uri: string): Promise<ExternalFile> {
  const { name, byteCount } = await nativeFileAccess
    .readMetadata(uri)
    .catch(throwUnreadableFileError);
  return { uri, name, byteCount };
}

/** The launch file goes to one subscriber, so a remount does not import it again. */
export function createIncomingFileSource(): FileExchange['subscribeToIncomingFiles'] {
  let isLaunchUrlHandled = false;

  return (onFile, onError) => {
    let isSubscribed = true;

    function handleUrl(url: string | null | undefined): void {
      if (url && FILE_URI_PATTERN.test(url)) {
        describeFile(url).then(onFile, onError);
      }
    }

    Linking.getInitialURL().then(launchUrl => {
      if (isSubscribed && !isLaunchUrlHandled) {
        isLaunchUrlHandled = true;
        handleUrl(launchUrl);
      }
    }, onError);
    const subscription = Linking.addEventListener('url', event =>
      handleUrl(event.url),
    );

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
