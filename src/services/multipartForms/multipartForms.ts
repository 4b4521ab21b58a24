/** Call `release` when the request has ended. */
export type FileForm = { formData: FormData; release(): Promise<void> };

export interface MultipartForms {
  /** Creates a request body whose one part, `fieldName`, is a file that holds `bytes`. */
  createFileForm(fieldName: string, bytes: Uint8Array): Promise<FileForm>;
}
