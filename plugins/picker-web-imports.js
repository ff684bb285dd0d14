// All that the picker takes from react-native-web, whose own index evaluates every component.
export { default as unstable_createElement } from 'react-native-web/dist/exports/createElement';
