/** Node's `FormData` takes a `File`. */
export const fakeMultipartForms = {
  async createFileForm(fieldName: string, bytes: Uint8Array) {
    const formData = new FormData();
    formData.append(fieldName, new File([bytes], fieldName));
    return { formData, release: async () => undefined };
  },
};
