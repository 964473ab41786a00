import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { space } from '@/theme';

function revealFocusedField(scroller, height) {
  const field = TextInput.State.currentlyFocusedInput();
  const content = scroller.getInnerViewRef();
  if (!field || !content) return;
  field.measureLayout(content, (_left, top, _width, fieldHeight) => {
    // Leaves room for the error beneath the field.
    const y = top + fieldHeight + space.xxxl - height;
    scroller.scrollTo({ y: Math.max(0, Math.min(y, top)), animated: false });
  });
}

function revealInBrowser(scroller) {
  const field = document.activeElement;
  if (field?.matches('input, textarea') && scroller.getScrollableNode().contains(field)) {
    field.scrollIntoView({ block: 'nearest' });
  }
}

/** A scroll view that keeps the focused field in sight when the keyboard takes its room. */
export function FormScrollView({ ref, onLayout, ...props }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current);
  const reveal = Platform.OS === 'web' ? revealInBrowser : revealFocusedField;
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        onLayout?.(event);
        if (scroller.current) reveal(scroller.current, event.nativeEvent.layout.height);
      }}
      {...props}
    />
  );
}
