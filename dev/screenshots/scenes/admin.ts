import type { AccountDetail } from '../../../src/services/generated/api';
import { DEVANAGARI_NAME, LONG_STAFF_NAME } from '../longText';
import {
  addSteps,
  buildErrorScene,
  buildQueryScenes,
  EMPTY_ARRAY,
  type FeatureScenes,
  overrideRefetch,
  overrideResponse,
  type Scene,
} from '../scene';
import { expectText, fillField, fillSearch, pressButton, selectOption } from '../steps';

const FIRST_ACCOUNT: AccountDetail = {
  id: '7d1f3c52-9a64-4b0e-8c27-5e9b1a40d6f3',
  name: 'Anita Menon',
  role: 'admin',
  department: null,
  active: true,
  email: 'anita@example.com',
  phone: null,
  formattedPhone: null,
  status: 'active',
  invitationExpiresAt: null,
};

const more: Scene = { role: 'admin', path: '/more' };
const users = addSteps(more, pressButton('account.more.users'));
const invitation = addSteps(users, pressButton('admin.users.invite'));
const user = addSteps(users, pressButton(/Imran Khan/));
const invited = addSteps(users, pressButton(new RegExp(LONG_STAFF_NAME)));
const deactivated = addSteps(users, pressButton(new RegExp(DEVANAGARI_NAME)));
const reassignSheet = addSteps(user, pressButton('admin.work.reassign'));
const successorSheet = addSteps(reassignSheet, pressButton('admin.work.giveTo'));
const departments = addSteps(more, pressButton('account.more.departments'));
const addSheet = addSteps(departments, pressButton('admin.departments.add'));
const editSheet = addSteps(departments, pressButton(/^Depollution/));
const rules = addSteps(more, pressButton('account.more.followUpRules'));
const ruleSheet = addSteps(rules, pressButton('admin.rules.firstFollowUp'));

export const admin = {
  Users: {
    ...buildQueryScenes(users, '/accounts'),
    noColleagues: addSteps(
      overrideResponse(users, '/accounts', { status: 200, body: [FIRST_ACCOUNT] }),
      expectText('admin.users.aloneTitle'),
    ),
    noMatch: addSteps(users, fillSearch('Zzyzx'), expectText('admin.users.noMatchMessage')),
  },
  InviteUser: {
    blank: invitation,
    invalid: addSteps(invitation, pressButton('admin.form.invite')),
  },
  EditUser: {
    content: addSteps(user, pressButton('admin.form.editTitle')),
    long: addSteps(invited, pressButton('admin.form.editTitle')),
    roleChange: addSteps(user, pressButton('admin.form.editTitle'), selectOption('account.roles.yard')),
  },
  UserDetail: {
    ...buildQueryScenes(user, '/accounts/*'),
    invited,
    invitationExpired: addSteps(
      overrideResponse(invited, '/accounts/*', { patch: { invitationExpiresAt: null } }),
      expectText('admin.user.inviteExpired'),
    ),
    openWorkError: buildErrorScene(user, '/accounts/*/open-work'),
    deactivated,
    issueCodeSheet: addSteps(user, pressButton('admin.user.resetCode')),
    codeSheet: addSteps(invited, pressButton('admin.user.newInviteCode'), pressButton('admin.user.issue')),
    activateSheet: addSteps(deactivated, pressButton('admin.user.activate')),
    deactivateSheet: addSteps(user, pressButton('admin.user.deactivate')),
    reassignSheet,
    reassignSheetInvalid: addSteps(reassignSheet, pressButton('admin.work.reassign')),
    successorSheet,
    successorSheetEmpty: addSteps(
      overrideRefetch(successorSheet, '/accounts', EMPTY_ARRAY),
      expectText('admin.work.noCandidatesTitle'),
    ),
  },
  Departments: {
    ...buildQueryScenes(departments, '/departments'),
    empty: overrideResponse(departments, '/departments', EMPTY_ARRAY),
    addSheet,
    addSheetInvalid: addSteps(addSheet, pressButton('common.save')),
    editSheet,
    deleteSheet: addSteps(editSheet, pressButton('common.delete')),
  },
  FollowUpRules: {
    ...buildQueryScenes(rules, '/follow-up-rules'),
    ruleSheet,
    ruleSheetOff: addSteps(rules, pressButton('interactions.outcomes.not_interested')),
    ruleSheetInvalid: addSteps(ruleSheet, fillField('admin.rules.delay', '0'), pressButton('common.save')),
  },
} satisfies FeatureScenes;
