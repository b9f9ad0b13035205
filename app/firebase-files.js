import { existsSync } from 'node:fs';

/** Returns, by platform, the path of Firebase's configuration file in `projectRoot`, or undefined if it is absent. */
export function findFirebaseFiles(projectRoot) {
    const findFile = (fileName) => (existsSync(`${projectRoot}/${fileName}`) ? `./${fileName}` : undefined);
    return { android: findFile('google-services.json'), ios: findFile('GoogleService-Info.plist') };
}
