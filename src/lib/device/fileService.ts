export const SUPPORT_DIRECTORY_NAME = 'support';

export interface FileLocation {
  /** `SUPPORT_DIRECTORY_NAME`, or the id of the vehicle with which the file is deleted. */
  directoryName: string;
  fileName: string;
}

export type ShareableMimeType = 'text/plain' | 'application/pdf';

/** Files that the app writes for export. The write methods resolve to the file URI. */
export interface FileService {
  writeTextFile(location: FileLocation, text: string): Promise<string>;
  writePdfFile(location: FileLocation, html: string): Promise<string>;
  /** Opens the system share sheet. */
  shareFile(uri: string, mimeType: ShareableMimeType): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
