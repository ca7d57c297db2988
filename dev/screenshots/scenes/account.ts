import { DEVANAGARI_NAME, LONG_STAFF_NAME } from '../longText';
import { addSteps, buildQueryScenes, type FeatureScenes, overrideResponse, type Scene } from '../scene';
import { fillField, goOffline, pressButton } from '../steps';

const more: Scene = { role: 'agent', path: '/more' };
const profile = addSteps(more, pressButton('account.more.profile'));
const changePassword = addSteps(profile, pressButton('account.password.change'));

export const account = {
  More: {
    agent: more,
    admin: { ...more, role: 'admin' },
    offline: addSteps(more, goOffline),
    long: overrideResponse(more, '/me', { patch: { name: LONG_STAFF_NAME } }),
    devanagari: overrideResponse(more, '/me', { patch: { name: DEVANAGARI_NAME } }),
    languageSheet: addSteps(more, pressButton('account.language.title')),
    signOutSheet: addSteps(more, pressButton('account.more.signOut')),
  },
  Profile: {
    ...buildQueryScenes(profile, '/me/account'),
    invalid: addSteps(
      profile,
      fillField('account.profile.name', ''),
      fillField('account.profile.phone', '12'),
      pressButton('common.saveChanges'),
    ),
  },
  ChangePassword: {
    blank: changePassword,
    invalid: addSteps(changePassword, pressButton('account.password.change')),
  },
} satisfies FeatureScenes;
