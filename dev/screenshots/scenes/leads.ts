import {
  addSteps,
  buildErrorScene,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_PAGE,
  type FeatureScenes,
  NOT_FOUND,
  overrideRefetch,
  overrideResponse,
  type Scene,
  SERVER_ERROR,
} from '../scene';
import {
  awaitRequest,
  expectText,
  fillField,
  fillSearch,
  goOffline,
  pressButton,
  selectOption,
} from '../steps';

const list: Scene = { role: 'telecaller', path: '/leads' };
const filterSheet = addSteps(list, pressButton('leads.filters.title'));
const newLead = addSteps(list, pressButton('leads.list.add'));
const lead: Scene = { role: 'admin', path: data => `/leads/${data.interestedLeadId}` };
const longLead: Scene = { role: 'admin', path: data => `/leads/${data.longLeadId}` };
const devanagariLead: Scene = { role: 'admin', path: data => `/leads/${data.devanagariLeadId}` };
const convertedLead: Scene = { role: 'manager', path: data => `/leads/${data.convertedLeadId}` };
const menuSheet = addSteps(longLead, pressButton('common.moreActions'));
const ownerSheet = addSteps(menuSheet, pressButton('leads.owner.title'));
const statusSheet = addSteps(lead, pressButton('leads.detail.status'));
const lostSheet = addSteps(statusSheet, selectOption('leads.statuses.lost'));
const interactionSheet = addSteps(lead, pressButton('interactions.log'));
const editInteractionSheet = addSteps(longLead, pressButton('interactions.editTitle'));

export const leads = {
  Leads: {
    ...buildQueryScenes(list, '/leads'),
    empty: overrideResponse(list, '/leads', EMPTY_PAGE),
    noMatch: addSteps(list, awaitRequest(fillSearch('Zzyzx'))),
    noFilterMatch: addSteps(list, selectOption('leads.filters.open'), awaitRequest(fillSearch('Zzyzx'))),
    long: addSteps(list, awaitRequest(fillSearch('97111000'))),
    refreshFailed: addSteps(
      overrideRefetch(list, '/leads', SERVER_ERROR),
      expectText('common.refreshFailed'),
    ),
    offlineUncached: addSteps(list, goOffline, selectOption('leads.statuses.lost')),
    filterSheet,
    filterOwnerSheet: addSteps(filterSheet, selectOption('leads.filters.colleague')),
  },
  NewLead: {
    blank: newLead,
    invalid: addSteps(newLead, fillField('leads.form.year', '20'), pressButton('leads.form.save')),
    duplicate: addSteps(newLead, awaitRequest(fillField('leads.form.phone', '9711100005'))),
    offline: addSteps(newLead, goOffline),
    discardSheet: addSteps(newLead, fillField('leads.form.name', 'Asha'), pressButton('common.back')),
  },
  EditLead: {
    locked: {
      role: 'manager',
      path: data => `/leads/${data.orders.corrected.leadId}`,
      steps: [pressButton('leads.form.editTitle')],
    },
    content: addSteps(lead, pressButton('leads.form.editTitle')),
    long: addSteps(longLead, pressButton('leads.form.editTitle')),
  },
  LeadDetail: {
    ...buildQueryScenes(lead, '/leads/*'),
    loadingFromList: buildLoadingScene(
      addSteps({ ...list, role: 'admin' }, pressButton(/Priya Nair$/)),
      '/leads/*',
    ),
    notFound: overrideResponse(lead, '/leads/*', NOT_FOUND),
    long: longLead,
    devanagari: devanagariLead,
    converted: convertedLead,
    convertedCallbackSheet: addSteps(
      convertedLead,
      pressButton('interactions.log'),
      selectOption('interactions.outcomes.callback'),
    ),
    lost: { role: 'manager', path: data => `/leads/${data.lostLeadId}` },
    cancelledOrder: { role: 'telecaller', path: data => `/leads/${data.orders.cancelled.leadId}` },
    erased: { role: 'admin', path: data => `/leads/${data.erasedLeadId}` },
    menuSheet,
    ownerSheet,
    ownerSheetLoading: buildLoadingScene(ownerSheet, '/users'),
    ownerSheetError: buildErrorScene(ownerSheet, '/users'),
    ownerSheetNoMatch: addSteps(ownerSheet, fillSearch('Zzyzx')),
    deleteSheet: addSteps(menuSheet, pressButton('leads.delete.action')),
    eraseSheet: addSteps(
      devanagariLead,
      pressButton('common.moreActions'),
      pressButton('records.erasure.action'),
    ),
    statusSheet,
    lostSheet,
    lostSheetInvalid: addSteps(lostSheet, pressButton('leads.status.markAsLost')),
    convertSheet: addSteps(lead, pressButton('leads.convert.action')),
    convertSheetInvalid: addSteps(
      devanagariLead,
      pressButton('leads.convert.action'),
      pressButton('leads.convert.confirm'),
    ),
    convertSheetDuplicate: addSteps(
      lead,
      pressButton('leads.convert.action'),
      fillField('leads.form.registration', 'DL 12 CAW 8801'),
      expectText('leads.duplicate.vehicle'),
    ),
    interactionSheet,
    interactionSheetInvalid: addSteps(interactionSheet, pressButton('common.save')),
    interactionSheetCallback: addSteps(interactionSheet, selectOption('interactions.outcomes.callback')),
    editInteractionSheet,
    deleteInteractionSheet: addSteps(editInteractionSheet, pressButton('common.delete')),
  },
} satisfies FeatureScenes;
