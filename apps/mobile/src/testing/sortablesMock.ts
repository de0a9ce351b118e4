import { FlatList, View } from 'react-native';

/** Replaces react-native-sortables, which measures native views. */
export default { Grid: FlatList, Handle: View };
