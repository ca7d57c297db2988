import {
  addSteps,
  buildErrorScene,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_ARRAY,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideRefetch,
  overrideResponse,
  type Scene,
} from '../scene';
import { awaitRequest, expectText, fillField, fillSearch, pressButton, selectOption } from '../steps';
import { goOfflineWithWork } from './queue';

const search: Scene = { role: 'telecaller', path: '/home', steps: [pressButton('search.title')] };
const searchFor = (text: string) => addSteps(search, awaitRequest(fillSearch(text)));
const rates: Scene = { role: 'manager', path: '/more', steps: [pressButton('pricing.rates.title')] };
const selection: Scene = { role: 'manager', path: '/leads', steps: [pressButton('bulk.title')] };
const allSelected = addSteps(selection, pressButton('bulk.selectAllCount'), expectText('bulk.selected'));
const newLead: Scene = { role: 'telecaller', path: '/leads', steps: [pressButton('leads.list.add')] };
const fleetLead = addSteps(searchFor('gill 4417'), pressButton(/^Baljeet Singh Gill Tata/));
const messageSheet = addSteps(fleetLead, pressButton('common.whatsApp'));
const quotedLead: Scene = { role: 'manager', path: data => `/leads/${data.interestedLeadId}` };
const quoteSheet = addSteps(quotedLead, pressButton('pricing.changeQuote'));

export const salesDesk = {
  Search: {
    blank: search,
    content: searchFor('97111000'),
    certificates: searchFor('COD-DL-6'),
    loading: buildLoadingScene(addSteps(search, fillSearch('4821')), '/search'),
    error: buildErrorScene(addSteps(search, fillSearch('4821')), '/search'),
    offline: {
      ...search,
      steps: [
        goOfflineWithWork,
        pressButton('search.title'),
        fillSearch('Gill'),
        expectText('offline.savedList.title'),
      ],
    },
    noMatch: searchFor('Zzyzx'),
  },
  Rates: {
    ...buildQueryScenes(rates, '/rates'),
    empty: overrideResponse(rates, '/rates', EMPTY_ARRAY),
    rateSheet: addSteps(rates, pressButton('leads.categories.light_goods')),
  },
  SelectLeads: {
    content: selection,
    allSelected,
    empty: overrideRefetch(selection, '/leads', EMPTY_PAGE),
    assignSheet: addSteps(allSelected, pressButton('bulk.assign.action')),
    lostSheet: addSteps(allSelected, pressButton('bulk.lost.action')),
  },
  NewLead: {
    suggestions: addSteps(newLead, fillField('leads.form.make', 'Maruti')),
    suggestedPrice: addSteps(
      newLead,
      fillField('leads.form.model', 'Alto'),
      pressButton('forms.optional.quote'),
      pressButton('pricing.use'),
    ),
    anotherVehicle: addSteps(fleetLead, pressButton('leads.detail.addVehicle')),
  },
  EditLead: {
    windowClosed: {
      role: 'telecaller',
      path: '/leads',
      steps: [
        pressButton('leads.filters.title'),
        selectOption('leads.filters.me'),
        selectOption('leads.statuses.lost'),
        pressButton('leads.filters.apply'),
        pressButton(/Priya Nair$/),
        pressButton('leads.form.editTitle'),
      ],
    },
  },
  LeadDetail: {
    fleet: fleetLead,
    fleetInteractionSheet: addSteps(
      fleetLead,
      pressButton('interactions.log'),
      selectOption('interactions.outcomes.reached'),
    ),
    quoteSheet,
    quoteSheetWithoutRate: overrideResponse(quoteSheet, '/rates', EMPTY_ARRAY),
    messageSheet,
    messageSentSheet: addSteps(messageSheet, pressButton('messages.sms'), expectText('messages.log.title')),
  },
} satisfies FeatureScenes;
