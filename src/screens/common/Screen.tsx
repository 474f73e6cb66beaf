import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import styled from "styled-components/native";

import { FlexColumn } from "../../ui/layout";
import { useInputGuard } from "../../ui/useInputGuard";

export function Screen(props: ViewProps): ReactNode {
  const pointerEvents = useInputGuard(useIsFocused()) ? "auto" : "none";
  return <FlexColumn collapsable={false} pointerEvents={pointerEvents} {...props} />;
}

/** Pads the top and sides. The content pads its own bottom, so that it can scroll to the edge. */
export const PaddedScreen = styled(Screen)`
  padding-top: ${({ theme }) => theme.layout.padding.top}px;
  padding-left: ${({ theme }) => theme.layout.padding.left}px;
  padding-right: ${({ theme }) => theme.layout.padding.right}px;
`;
