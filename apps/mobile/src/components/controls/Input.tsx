import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { PALETTE, TYPE } from '@/constants';

export const InSheetContext = createContext(false);

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare text input. In a sheet on a phone, it is the kind that lifts the sheet over the keyboard. */
export function Input({ style, ...rest }: InputProps): ReactElement {
  const liftsSheet = useContext(InSheetContext) && Platform.OS !== 'web';
  const Field = liftsSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Field
      keyboardAppearance="dark"
      placeholderTextColor={PALETTE.soft}
      selectionColor={PALETTE.alert}
      {...rest}
      style={[
        {
          color: PALETTE.ink,
          fontSize: TYPE.body.fontSize,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
