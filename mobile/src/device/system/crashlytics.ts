// Metro's development server cannot serve an `import()` of a package hoisted out of `mobile/`,
// so crash-reports.ts loads this file instead.
export { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
