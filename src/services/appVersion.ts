import packageManifest from '../../package.json';

/** The server rejects a version that is below its MIN_APP_VERSION. */
export const APP_VERSION = packageManifest.version;
