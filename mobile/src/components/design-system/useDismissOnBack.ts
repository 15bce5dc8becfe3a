// For whatever lies over a screen. The browser's twin gives each such layer a history entry.
export { useAndroidBack as useDismissOnBack } from './useAndroidBack';
