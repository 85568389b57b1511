import type { ComponentProps, ReactElement } from 'react';
import { TextField } from './TextField';

export function UsernameField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  return (
    <TextField
      label="Username"
      hint="Friends find you by it. 3 to 20 letters, digits or . - _"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
