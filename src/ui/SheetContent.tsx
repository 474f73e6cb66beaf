import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { use, type PropsWithChildren, type ReactNode } from "react";
import styled from "styled-components/native";

import { useAnnouncement } from "./accessibility";
import { OpenSheetContext } from "./SheetProvider";
import { Text } from "./Text";
import { useInputGuard } from "./useInputGuard";

const Dialog = styled.View`
  padding: 8px 24px ${({ theme }) => theme.window.insets.bottom + 16}px;
  gap: ${({ theme }) => (theme.layout.isShort ? 12 : 16)}px;
`;

/** Stays mounted in the sheet host during the closing animation, when it must take no touches. */
export function SheetContent({
  sheetId,
  title,
  children,
}: PropsWithChildren<{ sheetId: string; title: string }>): ReactNode {
  const isOpen = use(OpenSheetContext).openSheetId === sheetId;
  const pointerEvents = useInputGuard(isOpen);
  useAnnouncement(title);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <Dialog
        role="dialog"
        aria-label={title}
        aria-hidden={!isOpen}
        collapsable={false}
        pointerEvents={pointerEvents}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </Dialog>
    </BottomSheetScrollView>
  );
}
