export type FileExtension = 'pdf' | 'md' | 'zip';

/** A local file. `name` includes the extension. */
export type SharedFile = { uri: string; name: string; extension: FileExtension };

export interface Sharing {
  /** Opens the share sheet, and resolves when it closes, whether or not the file was shared. */
  shareFile(file: SharedFile): Promise<void>;
}
