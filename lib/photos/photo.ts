export interface Photo {
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
  fileSize?: number;
}
