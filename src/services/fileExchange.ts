/** A file from outside the app, readable through `FileExchange.readFile`. */
export interface ExternalFile {
  uri: string;
  name: string;
  byteCount: number;
}

/** A file that the app has written, to hand to another app. */
export interface OutputFile {
  /** A `FileStore` path. */
  path: string;
  mimeType: string;
}

export type DialogOutcome = 'completed' | 'cancelled';

/** The system's pickers and share sheet. A cancelled pick resolves to null. */
export interface FileExchange {
  pickDocument(): Promise<ExternalFile | null>;
  pickImageFile(): Promise<ExternalFile | null>;
  /** Reads the file's first `maxByteCount` bytes, or all of a shorter file. */
  readFile(file: ExternalFile, maxByteCount: number): Promise<Uint8Array>;
  /** Copies all of `files` to one location that the user picks. */
  saveFiles(files: OutputFile[]): Promise<DialogOutcome>;
  shareFiles(files: OutputFile[]): Promise<DialogOutcome>;
  /**
   * Reports files that the system hands to the app, including the one that
   * launched it. Returns the unsubscribe function.
   */
  subscribeToIncomingFiles(
    onFile: (file: ExternalFile) => void,
    onError: (error: unknown) => void,
  ): () => void;
}
