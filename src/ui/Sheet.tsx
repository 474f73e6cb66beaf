import { BottomSheetModal, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { use, useEffect, useId, useRef, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Easing } from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { SheetBackdrop } from "./SheetBackdrop";
import { SheetContent } from "./SheetContent";
import { OpenSheetContext } from "./SheetProvider";
import { useBackHandler } from "./useBackHandler";

const MAX_SHEET_WIDTH = 640;
const SLIDE_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

type SheetProps = PropsWithChildren<{
  title: string;
  /** Called for Back, a tap on the backdrop and a swipe down. It must unmount the sheet. */
  onClose: () => void;
  /** Leaves vertical drags to the content; the handle still closes the sheet. */
  hasDraggableContent?: boolean;
}>;

const Surface = styled.View`
  background-color: ${({ theme }) => theme.colors.sheet};
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  pointer-events: none;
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

/** A modal bottom sheet that slides in when mounted and out when unmounted. One is open at a time. */
export function Sheet({
  title,
  onClose,
  hasDraggableContent = false,
  children,
}: SheetProps): ReactNode {
  const { width, insets } = useTheme().window;
  const { setOpenSheetId } = use(OpenSheetContext);
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackHandler(onClose);

  useEffect(() => {
    modalRef.current?.present();
    setOpenSheetId(sheetId);
    return () => {
      setOpenSheetId(null);
      Keyboard.dismiss();
    };
  }, [sheetId, setOpenSheetId]);

  function handleDismiss(): void {
    // After unmounting, `onClose` would close whichever sheet has opened since.
    if (modalRef.current !== null) onClose();
  }

  const marginHorizontal = Math.max((width - MAX_SHEET_WIDTH) / 2, insets.left, insets.right);
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      style={{ marginHorizontal }}
      animationConfigs={SLIDE_ANIMATION}
      enableContentPanningGesture={!hasDraggableContent}
      // An edge-to-edge window does not resize, so the sheet itself moves above the keyboard.
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent sheetId={sheetId} title={title}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}
