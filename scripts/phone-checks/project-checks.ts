import { readOrigin } from '~/client/account/server-address';
import { iosTargetFits } from './ios-target';
import { kspFitsKotlin } from './kotlin';
import {
  androidPermissionsAreDeclared,
  everyLibraryIsClassified,
  iosUsageTextsAreDeclared,
} from './permissions';
import type { Check } from './project';

const serverUrlIsReadable: Check = ({ serverUrl }) =>
  serverUrl && !readOrigin(serverUrl)
    ? [`serverUrl in app.json is no address: "${serverUrl}"`]
    : [];

/** Finds what Gradle, Xcode or a phone would trip over, by reading the projects. */
export const projectFaults: Check = (project) =>
  [
    everyLibraryIsClassified,
    kspFitsKotlin,
    androidPermissionsAreDeclared,
    iosUsageTextsAreDeclared,
    iosTargetFits,
    serverUrlIsReadable,
  ].flatMap((check) => check(project));
