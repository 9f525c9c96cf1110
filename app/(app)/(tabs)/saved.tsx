import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function Route(): ReactElement {
  return <Text>(app)/(tabs)/saved</Text>;
}
