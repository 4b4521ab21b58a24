import type { MultipartForms } from '../../src/services/multipartForms/multipartForms';

export const blobMultipartForms: MultipartForms = {
  async createFileForm(fieldName, bytes) {
    const formData = new FormData();
    formData.append(fieldName, new Blob([bytes.slice()]), fieldName);
    return { formData, release: async () => undefined };
  },
};
