import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';

export function App(): ReactElement {
  return <View style={tw`flex-1 bg-screen`} />;
}
