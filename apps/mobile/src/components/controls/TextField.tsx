import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField({ label, error, hint, style, ...input }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={tw`gap-sm`}>
      <AppText variant="small" isBold aria-hidden>
        {label}
      </AppText>
      <Input
        aria-label={label}
        {...input}
        onFocus={event => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          tw`min-h-13 rounded-card border bg-control px-md py-3`,
          error ? tw`border-alert` : isFocused ? tw`border-ink` : tw`border-transparent`,
          input.multiline && { minHeight: 104, textAlignVertical: 'top' },
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="soft">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="small" tone="alert">
      {message}
    </AppText>
  );
}
