import type { DeviceOptions, ResponseOverride, ResponseOverrides } from './page/types';
import type { SceneData } from './sceneData';
import { expectSkeleton, expectText, goOffline, goOnline, type Step } from './steps';
import type { ErrorResponse, Role } from '../../src/services/generated/api';
import type { RootStackParamList, TabParamList } from '../../src/types/navigation';

/** One state of a screen or of a sheet on it. */
export interface Scene {
  /** null is signed out. */
  role: Role | null;
  /** The deep link at which the app starts. */
  path: string | ((data: SceneData) => string);
  steps?: Step[];
  responses?: ResponseOverrides;
  device?: DeviceOptions;
}

/** Every route, and the screens that are shown outside the navigators. */
export type ScreenName =
  | Exclude<keyof RootStackParamList, 'Tabs'>
  | keyof TabParamList
  | 'Launch'
  | 'LaunchFailure'
  | 'Crash'
  | 'UpdateRequired';

/** Scenes by screen and state name. */
export type FeatureScenes = Partial<Record<ScreenName, Record<string, Scene>>>;

export function buildErrorResponse(status: number, body: Omit<ErrorResponse, 'message'>): ResponseOverride {
  return { status, body: { ...body, message: 'Overridden by the scene' } };
}

export const SERVER_ERROR = buildErrorResponse(500, { code: 'internal_error' });
export const NOT_FOUND = buildErrorResponse(404, { code: 'not_found' });
export const EMPTY_PAGE = { status: 200, body: { items: [], nextCursor: null } };
export const EMPTY_ARRAY = { status: 200, body: [] };

export function addSteps(scene: Scene, ...steps: Step[]): Scene {
  return { ...scene, steps: [...(scene.steps ?? []), ...steps] };
}

export function overrideResponse(scene: Scene, requestPath: string, override: ResponseOverride): Scene {
  return { ...scene, responses: { ...scene.responses, [requestPath]: override } };
}

/** Overrides a response after the scene's steps, then reconnects so that the app requests it again. */
export function overrideRefetch(scene: Scene, requestPath: string, override: ResponseOverride): Scene {
  const setResponse: Step = app =>
    app.page.evaluate(options => window.harness.setResponse(options.requestPath, options.override), {
      requestPath,
      override,
    });
  return addSteps(scene, setResponse, goOffline, goOnline);
}

export function buildLoadingScene(scene: Scene, requestPath: string): Scene {
  return addSteps(overrideResponse(scene, requestPath, 'pending'), expectSkeleton);
}

export function buildErrorScene(scene: Scene, requestPath: string): Scene {
  return addSteps(overrideResponse(scene, requestPath, SERVER_ERROR), expectText('common.tryAgain'));
}

/** The states of a screen whose content comes from `requestPath`. */
export function buildQueryScenes(scene: Scene, requestPath: string): Record<string, Scene> {
  return {
    content: scene,
    loading: buildLoadingScene(scene, requestPath),
    error: buildErrorScene(scene, requestPath),
    offline: addSteps(scene, goOffline),
  };
}
