/** Mounted once inside the navigator: opens files that the system hands to the app. */
export function IncomingFileHandler() {
  // SCAFFOLD(gallery)
  return null;
}
