import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { answerQuestion, type Question } from '@/store/overlays';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { Button } from '../controls/Button';

export function ConfirmDialog({ question }: { question: Question }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel' } = question;
  const body = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') body.current?.focus();
  }, []);
  return (
    <Dialog visible onDismiss={() => answerQuestion(false)} style={tw`rounded-sheet bg-card`}>
      <View
        ref={body}
        role="alertdialog"
        aria-label={title}
        tabIndex={-1}
        style={[tw`gap-sm px-lg pb-lg`, { outlineStyle: 'solid', outlineWidth: 0 }]}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText tone="soft">{message}</AppText> : null}
        <Button
          kind="primary"
          label={confirmLabel}
          onPress={() => answerQuestion(true)}
          style={tw`mt-md`}
        />
        <Button label={cancelLabel} onPress={() => answerQuestion(false)} />
      </View>
    </Dialog>
  );
}
