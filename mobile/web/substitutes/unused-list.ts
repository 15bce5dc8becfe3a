/** Libraries name React Native's own lists, but the app draws every list with FlashList. */
export default function UnusedList(): never {
  throw new Error("React Native's own lists are left out of the browser build. Use List.");
}
