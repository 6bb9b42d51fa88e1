import type { ExternalFile } from '../../src/services/fileExchange';

export function createExternalFile(file: File): ExternalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    byteCount: file.size,
  };
}

/** Opens the browser's file chooser. Resolves to null when it is cancelled. */
export function pickBrowserFile(accept: string): Promise<ExternalFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    const finishPick = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? createExternalFile(file) : null);
    };
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    input.addEventListener('change', finishPick);
    input.addEventListener('cancel', finishPick);
    // A detached input can be garbage-collected while the chooser is open.
    document.body.append(input);
    input.click();
  });
}
