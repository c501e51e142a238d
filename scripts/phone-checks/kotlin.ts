import { NEEDS } from './needs';
import { type Check, isOlder } from './project';

/** Until 2.3.0 a KSP release was made for one Kotlin, and was named `<Kotlin>-<KSP>`. */
const TIED_TO_KOTLIN = /^(.+)-\d+\.\d+\.\d+$/;
const FIRST_FOR_AGP_9 = '2.3.1';

function setting(text: string, name: string): string | undefined {
  return new RegExp(`^\\s*${name}\\s*=\\s*["']?([^"'\\s]+)`, 'm').exec(text)?.[1];
}

export const kspFitsKotlin: Check = ({
  libraries,
  rootGradle,
  gradleProperties,
  gradleVersions,
}) => {
  const kotlin = setting(rootGradle, 'kotlinVersion');
  const agp = setting(gradleVersions, 'agp');
  if (!kotlin || !agp)
    return ['The versions of Kotlin and the Android Gradle Plugin were not found'];

  const faultOf = (name: string): string | null => {
    const property = NEEDS[name]?.kspProperty;
    if (!property) return `${name} uses KSP: give its kspProperty in scripts/phone-checks/needs.ts`;
    const ksp = setting(gradleProperties, property);
    if (!ksp) return `${name} would choose its own KSP: set ${property} in gradle.properties`;
    const madeFor = TIED_TO_KOTLIN.exec(ksp)?.[1];
    if (madeFor && madeFor !== kotlin) return `${property} is for Kotlin ${madeFor}, not ${kotlin}`;
    if (!isOlder(agp, '9') && (madeFor || isOlder(ksp, FIRST_FOR_AGP_9)))
      return `${property} must be ${FIRST_FOR_AGP_9} or later for Android Gradle Plugin ${agp}`;
    return null;
  };
  return libraries
    .filter(({ gradle }) => gradle?.includes('com.google.devtools.ksp'))
    .flatMap(({ name }) => faultOf(name) ?? []);
};
