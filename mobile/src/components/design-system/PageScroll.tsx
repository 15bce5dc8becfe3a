// What a page scrolls in. The browser's twin keeps its place through a reload.
export { ScrollView as PageScroll } from 'react-native';
