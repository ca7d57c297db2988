import { createClient } from '@hey-api/openapi-ts';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = './src/services/generated';
// The app reads a value of these enums that only a newer server knows as UNKNOWN_VALUE.
const EXTENSIBLE_ENUMS = ['ErrorCode', 'NotificationKind'];
const UNKNOWN_VALUE = 'unknown';

const document = JSON.parse(await readFile('./server/openapi.json', 'utf8'));
EXTENSIBLE_ENUMS.forEach(name => document.components.schemas[name].enum.push(UNKNOWN_VALUE));
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'scrapline-api-'));
const schemaFile = path.join(temporaryDirectory, 'openapi.json');
await writeFile(schemaFile, JSON.stringify(document));

await createClient({
  input: schemaFile,
  output: { path: OUTPUT_DIRECTORY, entryFile: false },
  plugins: [
    {
      name: 'zod',
      dates: { offset: true },
      requests: false,
      '~resolvers': {
        enum: context =>
          context.schema.items?.some(item => item.const === UNKNOWN_VALUE)
            ? context.nodes.base(context).attr('catch').call(context.$.literal(UNKNOWN_VALUE))
            : undefined,
      },
    },
  ],
  logs: { level: 'silent', file: false },
});

await generateEndpoints({
  schemaFile,
  outputFile: `${OUTPUT_DIRECTORY}/api.ts`,
  apiFile: './src/services/baseApi.ts',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  encodePathParams: true,
});

await rm(temporaryDirectory, { recursive: true });
