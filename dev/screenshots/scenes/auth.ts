import {
  addSteps,
  buildErrorResponse,
  buildErrorScene,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { expectText, fillField, pressButton } from '../steps';

const UNAUTHORIZED = buildErrorResponse(401, { code: 'unauthorized' });

const signIn: Scene = { role: null, path: '/' };
const forgotPassword = addSteps(signIn, pressButton('account.signIn.forgotPassword'));
const requestedCode = addSteps(
  forgotPassword,
  fillField('account.signIn.email', 'priya@example.com'),
  pressButton('account.forgot.send'),
);
const invitation = addSteps(signIn, pressButton('account.signIn.enterInviteCode'));
const launch: Scene = { role: 'agent', path: '/home' };

function answerCodeRequest(isMailConfigured: boolean): Scene {
  return overrideResponse(requestedCode, '/auth/forgot-password', {
    status: 200,
    body: { isMailConfigured },
  });
}

export const auth = {
  Launch: { content: overrideResponse(launch, '/me', 'pending') },
  LaunchFailure: { content: buildErrorScene(launch, '/me') },
  Crash: {
    content: {
      role: 'agent',
      path: data => `/pickups/${data.orders.booked.pickupId}`,
      device: { isMapBroken: true },
      steps: [expectText('common.crash.title')],
    },
  },
  SignIn: {
    blank: signIn,
    invalid: addSteps(signIn, pressButton('account.signIn.title')),
    rejected: addSteps(
      overrideResponse(signIn, '/auth/login', buildErrorResponse(401, { code: 'invalid_credentials' })),
      fillField('account.signIn.email', 'priya@example.com'),
      fillField('account.signIn.password', 'wrong-password'),
      pressButton('account.signIn.title'),
    ),
    sessionEnded: addSteps(
      overrideResponse(overrideResponse(launch, '/me', UNAUTHORIZED), '/auth/*', UNAUTHORIZED),
      expectText('account.signIn.sessionEnded'),
    ),
  },
  ForgotPassword: {
    blank: forgotPassword,
    invalid: addSteps(forgotPassword, pressButton('account.forgot.send')),
    noMail: answerCodeRequest(false),
  },
  RedeemCode: {
    invitation,
    invalid: addSteps(invitation, pressButton('account.code.invitation.submit')),
    reset: addSteps(forgotPassword, pressButton('account.forgot.haveCode')),
    mailed: answerCodeRequest(true),
  },
} satisfies FeatureScenes;
