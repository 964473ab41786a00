import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/theme';
import { InputContext } from './InputContext';

// BottomSheetTextInput throws on blur in a browser.
const Input = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;
const SLIDE = { duration: 220 };

// The library takes components, not elements, and remounts them when they change.
const Slots = createContext(null);

function Handle() {
  return (
    <View>
      <View style={styles.grip} />
      {use(Slots).header}
    </View>
  );
}

function Footer(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom: bottom }]}>{use(Slots).footer}</View>
    </BottomSheetFooter>
  );
}

// The library's own background tells screen readers that it is a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

/** The bottom sheet: as tall as its content, and closed by a swipe if `onSwipeAway` is given. */
export function Drawer({ header, footer, onSwipeAway, contentStyle, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.root}>
      <Slots value={{ header, footer }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + space.xxl}
          animationConfigs={SLIDE}
          enablePanDownToClose={Boolean(onSwipeAway)}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          backgroundComponent={Ground}
          handleComponent={Handle}
          footerComponent={Footer}
          onClose={onSwipeAway}
        >
          <BottomSheetScrollView
            enableFooterMarginAdjustment
            keyboardDismissMode="none"
            keyboardShouldPersistTaps="handled"
          >
            <InputContext value={Input}>
              <View style={contentStyle}>{children}</View>
            </InputContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </Slots>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, pointerEvents: 'box-none' },
  ground: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  footer: { backgroundColor: colors.surface },
});
