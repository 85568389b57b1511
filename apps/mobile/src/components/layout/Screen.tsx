import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTE, SPACE } from '@/constants';
import { HasFooterContext, useBottomClearance, useTabBarHeight } from '@/hooks/useLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { IconButton } from '../controls/IconButton';

interface Props {
  /** Left out, the bar holds only its buttons. */
  title?: ReactNode;
  /** Icon buttons at the bar's right. */
  actions?: ReactNode;
  /** In place of going back. A pushed screen has a back button without it. */
  onBack?: () => void;
  /** Fixed under the bar. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: a `PinnedAction`. */
  footer?: ReactNode;
  /**
   * `padded` scrolls, with side margins and gaps between children; `scroll` scrolls edge to edge;
   * `fill` is for a child that scrolls by itself or not at all.
   */
  layout?: 'padded' | 'scroll' | 'fill';
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({ header, footer, layout = 'padded', ...props }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-screen`}>
      <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <AppBar title={props.title} actions={props.actions} onBack={props.onBack} />
        {header}
        <HasFooterContext value={Boolean(footer)}>
          {layout === 'fill' ? (
            <View style={tw`flex-1`}>{props.children}</View>
          ) : (
            <Body isPadded={layout === 'padded'} onRefresh={props.onRefresh}>
              {props.children}
            </Body>
          )}
        </HasFooterContext>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

function AppBar({
  title,
  actions,
  onBack,
}: Pick<Props, 'title' | 'actions' | 'onBack'>): ReactElement {
  const navigation = useContext(NavigationContext);
  const isTab = useTabBarHeight() !== undefined;
  const goBack = onBack ?? (navigation && !isTab ? navigation.goBack : undefined);
  return (
    <View style={tw.style('min-h-14 flex-row items-center pr-sm', goBack ? 'pl-xs' : 'pl-md')}>
      {goBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <View style={tw`flex-1`}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant={isTab ? 'display' : 'section'} numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

function Body(props: Pick<Props, 'onRefresh' | 'children'> & { isPadded: boolean }): ReactElement {
  const paddingBottom = useBottomClearance() + SPACE.md;
  const pull = usePullToRefresh(props.onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={pull && <RefreshControl {...pull} tintColor={PALETTE.ink} />}
      contentContainerStyle={[
        tw`grow`,
        props.isPadded && tw`gap-md px-md pt-sm`,
        { paddingBottom },
      ]}
    >
      {props.children}
    </ScrollView>
  );
}
