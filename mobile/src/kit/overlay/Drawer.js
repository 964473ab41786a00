import BottomSheet, { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/theme';
import { FormScrollView } from '../FormScrollView';
import { InputContext } from './InputContext';
import { Scrim } from './Overlay';

// BottomSheetTextInput throws on blur in a browser.
const Input = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;
const SLIDE = { duration: 220 };

// The library takes its handle as a component, and remounts it when that changes.
const HandleContent = createContext(null);
const Handle = () => use(HandleContent);

// The library's own background tells screen readers that it is a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

function useHeight(initial) {
  const [height, setHeight] = useState(initial);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/**
 * The bottom sheet: as tall as its parts, and closed by a swipe if `onSwipeAway` is given.
 * It measures itself because the library's footer lies over the content, where it would hide the
 * field being typed in.
 */
export function Drawer({ header, footer, onPressOutside, onSwipeAway, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const [room, measureRoom] = useHeight(Infinity);
  // The library refuses a snap point of zero.
  const [handleHeight, measureHandle] = useHeight(1);
  const [contentHeight, measureContent] = useHeight(0);
  const [footerHeight, measureFooter] = useHeight(0);
  const topInset = insets.top + space.xxl;
  // A point short of the top: the library does not move a sheet to position 0 when its room changes.
  const height = Math.min(handleHeight + contentHeight + footerHeight, room - topInset - 1);

  // The library can miss a new size that comes during a slide, so it is told again once that is over.
  const sheet = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => sheet.current?.snapToIndex(0), 2 * SLIDE.duration);
    return () => clearTimeout(timer);
  }, [room]);

  const handle = (
    <View onLayout={measureHandle}>
      <View style={styles.grip} />
      {header}
    </View>
  );

  return (
    <GestureHandlerRootView onLayout={measureRoom} style={styles.root}>
      {/* On Android this root takes every touch, whatever its pointerEvents. */}
      <Scrim clear onPress={onPressOutside} />
      <HandleContent value={handle}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={topInset}
          snapPoints={[Math.max(1, Math.ceil(height))]}
          enableDynamicSizing={false}
          animationConfigs={SLIDE}
          enablePanDownToClose={Boolean(onSwipeAway)}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          // An edge-to-edge window is not resized, and only in this mode does the sheet lift itself.
          android_keyboardInputMode="adjustPan"
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={onSwipeAway}
        >
          <InputContext value={Input}>
            <FormScrollView>
              <View onLayout={measureContent} style={contentStyle}>
                {children}
              </View>
            </FormScrollView>
            <View onLayout={measureFooter} style={{ paddingBottom: insets.bottom }}>
              {footer}
            </View>
          </InputContext>
        </BottomSheet>
      </HandleContent>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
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
});
