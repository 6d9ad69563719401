export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The bytes from `start` up to `end`; the whole file by default. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Hands the content over piece by piece, so that a large file is never whole in memory. */
  write(append: (bytes: Uint8Array) => void): Promise<void> | void;
}

export interface Files {
  /** Empty when the rider cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** The share sheet on a phone, a download in a browser. */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes the copies that a phone keeps of what was picked and shared. */
  discardCopies?(): void;
}
