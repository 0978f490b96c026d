export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

declare global {
  interface FormData {
    /** React Native reads the file itself. */
    append(field: string, file: LocalFile): void;
  }
}

export async function attachFile(form: FormData, field: string, file: LocalFile) {
  form.append(field, file);
}
