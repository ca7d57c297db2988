import { createClient } from '@hey-api/openapi-ts';
import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SCHEMA_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/services/generated';

await createClient({
  input: SCHEMA_FILE,
  output: { path: OUTPUT_DIRECTORY, entryFile: false },
  plugins: [{ name: 'zod', dates: { offset: true }, requests: false }],
  logs: { level: 'silent', file: false },
});

await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  outputFile: `${OUTPUT_DIRECTORY}/api.ts`,
  apiFile: './src/services/baseApi.ts',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  encodePathParams: true,
});
