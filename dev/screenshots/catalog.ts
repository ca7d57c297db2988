import type { FeatureScenes, Scene, ScreenName } from './scene';
import { account } from './scenes/account';
import { admin } from './scenes/admin';
import { auth } from './scenes/auth';
import { compliance } from './scenes/compliance';
import { conflicts } from './scenes/conflicts';
import { home } from './scenes/home';
import { leadImport } from './scenes/leadImport';
import { leads } from './scenes/leads';
import { materials } from './scenes/materials';
import { notifications } from './scenes/notifications';
import { operations } from './scenes/operations';
import { payments } from './scenes/payments';
import { pickups } from './scenes/pickups';
import { queue } from './scenes/queue';
import { rejectedWork } from './scenes/rejectedWork';
import { reports } from './scenes/reports';
import { salesDesk } from './scenes/salesDesk';
import { stages } from './scenes/stages';
import { tasks } from './scenes/tasks';
import { vehicles } from './scenes/vehicles';

const FEATURES = {
  account,
  admin,
  auth,
  compliance,
  conflicts,
  home,
  leadImport,
  leads,
  materials,
  notifications,
  operations,
  payments,
  pickups,
  queue,
  rejectedWork,
  reports,
  salesDesk,
  stages,
  tasks,
  vehicles,
};

type Features = typeof FEATURES;
type CoveredScreenName = { [Name in keyof Features]: keyof Features[Name] }[keyof Features];

// Fails to compile, and names the screen, when a screen has no scene.
({}) satisfies Record<Exclude<ScreenName, CoveredScreenName>, Scene>;

/** An id has the form "feature/Screen.state", and is also the scene's path in the output directory. */
export function listScenes(): { id: string; scene: Scene }[] {
  return Object.entries<FeatureScenes>(FEATURES).flatMap(([featureName, screens]) =>
    Object.entries(screens).flatMap(([screenName, states]) =>
      Object.entries(states).map(([stateName, scene]) => ({
        id: `${featureName}/${screenName}.${stateName}`,
        scene,
      })),
    ),
  );
}
