import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileLocation, FileService, ShareableMimeType } from '../device/fileService';

/** In the cache directory: exports can be written again, and Android's file providers serve it. */
const EXPORT_DIRECTORY_NAME = 'exports';

/** A4 in points. The library's default is US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };

/** In points. Android ignores this option and applies the document's `@page` margin. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const UNIFORM_TYPE_IDENTIFIERS: Record<ShareableMimeType, string> = {
  'text/plain': 'public.plain-text',
  'application/pdf': 'com.adobe.pdf',
};

function getExportDirectory(...pathSegments: string[]): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, ...pathSegments);
}

function prepareFile({ directoryName, fileName }: FileLocation): File {
  const directory = getExportDirectory(directoryName);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function deleteDirectoryIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** The file API is synchronous. This turns its exceptions into rejections. */
function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}

export const nativeFileService: FileService = {
  writeTextFile: (location, text) =>
    runAsync(() => {
      const file = prepareFile(location);
      file.create({ overwrite: true });
      file.write(text);
      return file.uri;
    }),
  async writePdfFile(location, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, margins: IOS_PAGE_MARGINS });
    const file = prepareFile(location);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  deleteDirectory: (name) => runAsync(() => deleteDirectoryIfPresent(getExportDirectory(name))),
  deleteAllFiles: () => runAsync(() => deleteDirectoryIfPresent(getExportDirectory())),
};
