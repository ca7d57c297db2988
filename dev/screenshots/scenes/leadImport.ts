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
  lostCount: 810,
  importedBeforeCount: 2300,
  wonCount: 204,
  duplicateCount: 31,
  invalidCount: 12,
  firstFollowUpAt: '2026-06-17T07:00:00Z',
  lastFollowUpAt: '2026-07-18T11:00:00Z',
};

const CRM_EXPORT = `Created Time,Lead Owner,First Name,Last Name,Mobile,Phone,Vehicle,Rate,Lead Source,Lead Status,City
03/04/2026,Priya Nair,Tara,Bhonsle,9711200011,011 2345 6702,Maruti Alto,"18,500",Advertisement,Contacted,Delhi
05/04/2026,Neha Kapoor,Om,Dalvi,9711200012,,Tata Indica,21000,Call,Junk Lead,Noida
06/04/2026,Neha Kapoor,Om,Dalvi,9711200012,,Bajaj Chetak,2500,Call,Closed,Noida
11/05/2026,Rohit Saxena,Ira,Sethna,9711200013,,Honda City,,Call,RC awaited,Gurugram
12/05/2026,Priya Nair,Dev,Anand,9711200014,,Fiat Padmini,15000,Call,Closed Won,Delhi
`;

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
const rejectedRows = addSteps(newRows, selectOption('leadImport.rows.groups.invalid'));
const exportColumns = chooseCsvFile(CRM_EXPORT);
const exportRows = addSteps(exportColumns, pressContinue);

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
    rejectedRows,
    mergedPrice: overrideResponse(rejectedRows, '/lead-imports/preview', {
      patch: {
        invalidRows: [2, 3].map(rowNumber => ({
          rowNumber,
          customerName: 'Gupta Transport',
          errors: [{ field: 'quoted_price_paise', code: 'merged_price', value: '90000' }],
        })),
      },
    }),
    correction: addSteps(rejectedRows, (app, t) =>
      app.pressButton(t('leadImport.correction.title', { rowNumber: 12 })),
    ),
    contactsFile: addSteps(
      chooseCsvFile('BEGIN:VCARD\nEND:VCARD\n'),
      expectText('leadImport.file.errorTitle'),
    ),
    exportColumns,
    exportRows,
    statusSheet: addSteps(exportRows, (app, t) => app.getByText(t('leadImport.statuses.choose')).tap()),
    wonRows: addSteps(exportRows, selectOption('leadImport.rows.groups.won')),
    someOwnersNamed: addSteps(exportRows, pressContinue),
    allOwnersNamed: addSteps(
      chooseCsvFile('Name,Phone,Assigned To\nAsha Verma,9711200001,Priya Nair\n'),
      pressContinue,
      pressContinue,
    ),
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
