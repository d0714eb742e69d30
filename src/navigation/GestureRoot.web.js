// A browser needs no root for gestures, which keeps their library out of the launch.
export { View as default } from 'react-native';
