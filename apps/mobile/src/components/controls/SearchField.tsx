import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppIcon } from '../basics/AppIcon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const searchPillStyle = tw`min-h-touch flex-row items-center gap-sm rounded-full bg-control pl-md`;

export function SearchField({ label, ...input }: Props): ReactElement {
  return (
    <View style={searchPillStyle}>
      <AppIcon name="search" size={18} tone="soft" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={tw`min-h-touch min-w-0 flex-1`}
      />
      {input.value ? (
        <IconButton
          icon="close-circle"
          tone="soft"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}
