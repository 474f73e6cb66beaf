import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import styled from "styled-components/native";

import { Text } from "./Text";

const Container = styled.View`
  padding: 8px 24px ${({ theme }) => theme.window.insets.bottom + 16}px;
  gap: ${({ theme }) => (theme.layout.isShort ? 12 : 16)}px;
`;

type SheetDialogProps = PropsWithChildren<{ title: string; hasOpened: boolean }>;

/** A sheet's scrolling content. The screen reader's focus moves to `title` once it `hasOpened`. */
export function SheetDialog({ title, hasOpened, children }: SheetDialogProps): ReactNode {
  const titleRef = useRef<View>(null);
  useEffect(() => {
    if (hasOpened && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
  }, [hasOpened]);

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <Container>
        <View ref={titleRef} role="heading" accessible>
          <Text variant="title">{title}</Text>
        </View>
        {children}
      </Container>
    </BottomSheetScrollView>
  );
}
