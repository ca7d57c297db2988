import account from './account.json';
import admin from './admin.json';
import bulk from './bulk.json';
import common from './common.json';
import compliance from './compliance.json';
import dashboard from './dashboard.json';
import dates from './dates.json';
import errors from './errors.json';
import forms from './forms.json';
import home from './home.json';
import interactions from './interactions.json';
import leadImport from './leadImport.json';
import leads from './leads.json';
import location from './location.json';
import materials from './materials.json';
import media from './media.json';
import messages from './messages.json';
import notifications from './notifications.json';
import offline from './offline.json';
import operations from './operations.json';
import orders from './orders.json';
import papers from './papers.json';
import payments from './payments.json';
import pickups from './pickups.json';
import pricing from './pricing.json';
import queue from './queue.json';
import records from './records.json';
import reports from './reports.json';
import search from './search.json';
import setup from './setup.json';
import stages from './stages.json';
import tasks from './tasks.json';
import vehicles from './vehicles.json';

export const en = {
  account,
  admin,
  bulk,
  common,
  compliance,
  dashboard,
  dates,
  errors,
  forms,
  home,
  interactions,
  leadImport,
  leads,
  location,
  materials,
  media,
  messages,
  notifications,
  offline,
  operations,
  orders,
  papers,
  payments,
  pickups,
  pricing,
  queue,
  records,
  reports,
  search,
  setup,
  stages,
  tasks,
  vehicles,
};
