import type { MistakeFilter } from '../../../domain/mistake';

export type ExportFormat = 'pdf' | 'markdown';
export type PdfLayout = 'notebook' | 'practiceSheet';

export type ExportRequest = {
  /** The name of the scope, such as that of a subject. It heads the document and names the file. */
  title: string;
  filter: MistakeFilter;
  format: ExportFormat;
  /** Markdown has one layout and ignores this. */
  layout: PdfLayout;
  includesImages: boolean;
};
