import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileExtension, Sharing } from './sharing';

const FILE_TYPES: Record<FileExtension, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  md: { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const expoSharing: Sharing = {
  shareFile: ({ uri, name, extension }) =>
    shareAsync(uri, { ...FILE_TYPES[extension], dialogTitle: name }),
};
