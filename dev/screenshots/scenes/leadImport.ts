import type { ImportResult } from '../../../src/services/generated/api';
import { DEVANAGARI_NAME, LONG_NAME } from '../longText';
import { addSteps, type FeatureScenes, overrideResponse, type Scene } from '../scene';
import {
  expectText,
  getSamplePath,
  goOffline,
  pickFiles,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../steps';

const IMPORT_RESULT: ImportResult = {
  importedCount: 1240,
  duplicateCount: 31,
  invalidCount: 12,
  firstFollowUpAt: '2026-06-17T07:00:00Z',
  lastFollowUpAt: '2026-07-18T11:00:00Z',
};

const fileStep: Scene = { role: 'manager', path: '/more', steps: [pressButton('leadImport.title')] };

function chooseFile(file: Parameters<typeof pickFiles>[0]): Scene {
  return addSteps(fileStep, pressButton('leadImport.file.choose'), pickFiles(file));
}

function chooseCsvFile(content: string): Scene {
  const name = 'Enquiry register of the Mayapuri yard, January to June 2026 (final copy).csv';
  return chooseFile({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const pressContinue = pressButton('leadImport.continue');
const columns = chooseFile(getSamplePath('enquiry-register.csv'));
const severalSheets = chooseFile(getSamplePath('enquiry-workbook.xlsx'));
const newRows = addSteps(columns, pressContinue);
const owners = addSteps(newRows, pressContinue);

export const leadImport = {
  LeadImport: {
    file: fileStep,
    noRows: addSteps(chooseCsvFile('Name,Phone\n'), expectText('leadImport.file.errorTitle')),
    offline: addSteps(
      fileStep,
      goOffline,
      pressButton('leadImport.file.choose'),
      pickFiles(getSamplePath('enquiry-register.csv')),
    ),
    columns,
    columnsInvalid: addSteps(
      chooseCsvFile(`Name of the party as written in the RC,विवरण\n${LONG_NAME},कल आएँगे\n`),
      pressContinue,
    ),
    columnSheet: addSteps(columns, pressButton('leadImport.fields.address')),
    severalSheets,
    emptySheet: addSteps(severalSheets, selectOption(/^Sheet3/)),
    newRows,
    duplicateRows: addSteps(newRows, selectOption('leadImport.rows.groups.duplicate')),
    rejectedRows: addSteps(newRows, selectOption('leadImport.rows.groups.invalid')),
    noNewRows: addSteps(
      chooseCsvFile('Name,Phone\nAsha Verma,123\n'),
      pressContinue,
      selectOption('leadImport.rows.groups.new'),
    ),
    longRows: addSteps(
      chooseCsvFile(`Name,Phone\n${LONG_NAME},9711200001\n${DEVANAGARI_NAME},9711200002\n`),
      pressContinue,
    ),
    owners,
    ownersInvalid: addSteps(owners, pressButton('leadImport.owners.submit')),
    result: addSteps(
      overrideResponse(owners, '/lead-imports', { status: 200, body: IMPORT_RESULT }),
      toggleCheckbox(/Priya Nair/),
      pressButton('leadImport.owners.submit'),
    ),
  },
} satisfies FeatureScenes;
