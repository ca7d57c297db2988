export interface PreviewConfig {
  apiBaseUrl: string;
  sampleFileNames: string[];
}
