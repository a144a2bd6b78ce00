// On Android, react-native-maps needs Google's map and a key for it, so the map is drawn instead.
export { default } from './DrawnMap';
