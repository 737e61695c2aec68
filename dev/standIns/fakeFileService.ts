import type { FileLocation, FileService, ShareableMimeType } from '@/lib/device/fileService';

interface SharedFile {
  uri: string;
  mimeType: ShareableMimeType;
  content: string;
}

function getDirectoryUri(directoryName: string): string {
  return `memory://${directoryName}/`;
}

export class FakeFileService implements FileService {
  /** The content of a PDF file is the HTML that it would be printed from. */
  readonly contentsByUri = new Map<string, string>();
  readonly sharedFiles: SharedFile[] = [];

  writeTextFile({ directoryName, fileName }: FileLocation, text: string): Promise<string> {
    const uri = getDirectoryUri(directoryName) + fileName;
    this.contentsByUri.set(uri, text);
    return Promise.resolve(uri);
  }

  writePdfFile(location: FileLocation, html: string): Promise<string> {
    return this.writeTextFile(location, html);
  }

  shareFile(uri: string, mimeType: ShareableMimeType): Promise<void> {
    const content = this.contentsByUri.get(uri);
    if (content === undefined) return Promise.reject(new Error(`No file has the uri "${uri}"`));
    this.sharedFiles.push({ uri, mimeType, content });
    return Promise.resolve();
  }

  deleteDirectory(directoryName: string): Promise<void> {
    for (const uri of this.contentsByUri.keys()) {
      if (uri.startsWith(getDirectoryUri(directoryName))) this.contentsByUri.delete(uri);
    }
    return Promise.resolve();
  }

  deleteAllFiles(): Promise<void> {
    this.contentsByUri.clear();
    return Promise.resolve();
  }
}
