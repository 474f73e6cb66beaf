import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useSharedValue } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { SheetBackdrop } from "./SheetBackdrop";
import { SheetDialog } from "./SheetDialog";
import { SHEET_SLIDE_DURATION_MS, type SheetEntry } from "./sheetStore";
import { useInputGuard } from "./useInputGuard";
import { useKeyboardHeight } from "./useKeyboardHeight";

const MAX_SHEET_WIDTH = 640;

/** After a resize, the library does not move a sheet whose new top would be at 0. */
const MIN_TOP_GAP = 4;

const SLIDE_ANIMATION = { duration: SHEET_SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };

type SheetLayerProps = { id: string; sheet: SheetEntry; onClosed: (id: string) => void };

/** Gesture handlers on Android receive touches through a view that has no background. */
const TouchBlocker = styled.View`
  position: absolute;
  inset: 0;
  background-color: rgba(0, 0, 0, 0.01);
`;

const Surface = styled.View`
  background-color: ${({ theme }) => theme.colors.sheet};
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

const HandleBar = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin: 12px 0 8px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
`;

// The library's background and handle are screen reader stops with English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Surface style={style} />;
}

function SheetHandle(): ReactNode {
  return <HandleBar />;
}

/** One sheet and its backdrop. `onClosed` follows on a timer, whatever the animation's state. */
export function SheetLayer({ id, sheet, onClosed }: SheetLayerProps): ReactNode {
  const { isOpen, title, hasDraggableContent, onClose, children } = sheet;
  const { width, height, insets } = useTheme().window;
  const keyboardHeight = useKeyboardHeight();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const acceptsInput = useInputGuard(isOpen);

  useEffect(() => {
    if (isOpen) return undefined;
    sheetRef.current?.forceClose();
    const timeout = setTimeout(() => onClosed(id), SHEET_SLIDE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen, id, onClosed]);

  const marginHorizontal = Math.max((width - MAX_SHEET_WIDTH) / 2, insets.left, insets.right);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={!isOpen} collapsable={false}>
      <SheetBackdrop animatedIndex={animatedIndex} onClose={onClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        topInset={insets.top}
        style={{ marginHorizontal }}
        enablePanDownToClose
        enableContentPanningGesture={!hasDraggableContent}
        // An edge-to-edge window does not resize for the keyboard, so the container does. This
        // mode turns off the library's own offset, which is wrong after a rotation.
        android_keyboardInputMode="adjustResize"
        bottomInset={keyboardHeight}
        maxDynamicContentSize={height - insets.top - keyboardHeight - MIN_TOP_GAP}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // A closing sheet's `onClose` would close whichever sheet has replaced it.
        onClose={isOpen ? onClose : undefined}
      >
        <SheetDialog title={title} hasOpened={acceptsInput}>
          {children}
        </SheetDialog>
      </BottomSheet>
      {!acceptsInput && <TouchBlocker collapsable={false} />}
    </View>
  );
}
