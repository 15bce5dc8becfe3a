// Vite's own kinds of import, and the parts that we use of libraries without types.

declare module '*.css';

declare module '*?worker&inline' {
  const InlinedWorker: new () => Worker;
  export default InlinedWorker;
}

declare module 'react-native-web' {
  export { Text, View } from 'react-native';
  export function StyleSheet(styles: unknown[]): [string, import('react').CSSProperties | null];
}
