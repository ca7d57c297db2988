import { addSteps, buildQueryScenes, EMPTY_PAGE, type FeatureScenes, type Scene } from '../scene';
import { getSamplePath, pickFiles, pressButton, selectOption } from '../steps';

const heldVehicle: Scene = { role: 'compliance', path: data => `/vehicles/${data.heldVehicleId}` };
const closedVehicle: Scene = {
  role: 'compliance',
  path: data => `/vehicles/${data.vehicleIdsByStage.closed}`,
};
const papers = addSteps(heldVehicle, pressButton('papers.title'));
const heirPapers = addSteps(papers, selectOption('papers.sellers.heir'));
const list: Scene = { role: 'compliance', path: '/missing-records' };
const cutoutForm = addSteps(
  list,
  selectOption('compliance.groups.cutout'),
  pressButton('compliance.records.cutout_photo'),
);
const emptyCertificate = addSteps(heldVehicle, pressButton('compliance.certificates.noCopy'));

export const compliance = {
  Papers: {
    ...buildQueryScenes(papers, '/leads/*/papers'),
    heir: heirPapers,
    untouchedAndLong: {
      role: 'telecaller',
      path: data => `/leads/${data.longLeadId}`,
      steps: [pressButton('papers.untouched')],
    },
    checkSheet: addSteps(papers, pressButton('papers.checks.dues')),
    messageSheet: addSteps(heirPapers, pressButton('papers.sendList')),
  },
  MissingRecords: {
    ...buildQueryScenes(list, '/missing-records'),
    empty: {
      ...list,
      responses: {
        '/missing-records': EMPTY_PAGE,
        '/missing-records/counts': { status: 200, body: { totalCount: 0, groups: [] } },
      },
    },
    periodSheet: addSteps(list, pressButton('reports.range.label')),
    waiverSheet: addSteps(
      list,
      selectOption('compliance.groups.papers'),
      pressButton('compliance.waiver.action'),
    ),
  },
  MissingRecordForm: {
    number: addSteps(
      list,
      selectOption('compliance.groups.chassis'),
      pressButton('compliance.records.chassis_number'),
    ),
    photo: addSteps(cutoutForm, pressButton('media.gallery'), pickFiles(getSamplePath('chassis-cutout.jpg'))),
    invalid: addSteps(cutoutForm, pressButton('common.save')),
  },
  Certificate: {
    empty: emptyCertificate,
    pickedPdf: addSteps(
      emptyCertificate,
      pressButton('compliance.files.pdf'),
      pickFiles(getSamplePath('certificate-copy.pdf')),
    ),
    saved: addSteps(closedVehicle, pressButton('compliance.certificates.hasCopy')),
  },
  VehicleDetail: { problem: heldVehicle, copies: closedVehicle },
} satisfies FeatureScenes;
