import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function Route(): ReactElement {
  return <Text>disclaimer</Text>;
}
