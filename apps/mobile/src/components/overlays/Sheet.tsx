import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH, MOTION_MS, SPACE } from '@/constants';
import { confirmDiscard } from '@/store/overlays';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { IconButton } from '../controls/IconButton';
import { InSheetContext } from '../controls/Input';
import { Overlays } from './Overlays';

interface Props {
  isOpen: boolean;
  /** The user asked to leave. If `isOpen` stays true, the sheet comes back. */
  onClose: () => void;
  /** Names what leaving would lose, as in "your note". The user is then asked first. */
  unsaved?: string | false;
  title: string;
  /** For rows, which bring their own side margins. */
  isFlush?: boolean;
  /** A fixed height in place of its content's, for content that grows and shrinks. */
  isTall?: boolean;
  children: ReactNode;
}

const TALL = ['90%'];
const IS_WEB = Platform.OS === 'web';
// A browser scrolls even a hidden overflow to show the focused button while the sheet slides in.
// So there the frame clips, and `detached` turns off the library's own hidden overflow.
const CLIPPED = { overflow: IS_WEB ? 'clip' : 'hidden' } as ViewStyle;
const TIMING = { duration: MOTION_MS.quick };

/** Its content scrolls, and is mounted only while it is open. */
export function Sheet(props: Props): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

// A modal, not a portal: the content keeps its contexts, and focus and the back button stay inside.
function OpenSheet(props: Props): ReactElement {
  const { unsaved, title, isFlush, isTall, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [dismissals, setDismissals] = useState(0);
  useEffect(() => {
    if (dismissals) sheet.current?.expand();
  }, [dismissals]);
  const onClose = (): void => {
    if (unsaved) void confirmDiscard(unsaved).then(isSure => isSure && props.onClose());
    else props.onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[tw`w-full flex-1 self-center`, CLIPPED, { maxWidth: MAX_APP_WIDTH }]}
      >
        <BottomSheet
          ref={sheet}
          detached={IS_WEB}
          enableOverDrag={!IS_WEB}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={isTall ? TALL : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          enableContentPanningGesture={!IS_WEB}
          keyboardBlurBehavior="restore"
          topInset={top + SPACE.lg}
          animationConfigs={TIMING}
          backdropComponent={Backdrop}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={() => {
            onClose();
            setDismissals(count => count + 1);
          }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom + SPACE.md }}
          >
            <View style={tw`flex-row items-center pb-sm pl-md pr-xs`}>
              <AppText role="heading" variant="heading" numberOfLines={2} style={tw`flex-1 py-xs`}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
            </View>
            <InSheetContext value>
              <View style={!isFlush && tw`gap-md px-md`}>{children}</View>
            </InSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
        <Overlays toastAt="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={[
        style,
        tw`rounded-t-sheet border-t border-control bg-sheet`,
        { pointerEvents: 'none' },
      ]}
    />
  );
}

function Handle(): ReactElement {
  return (
    <View style={tw`items-center py-sm`}>
      <View style={tw`h-1 w-10 rounded-full bg-faint`} />
    </View>
  );
}
