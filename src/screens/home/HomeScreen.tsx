import { useState, type ReactNode } from "react";
import { ScrollView } from "react-native-gesture-handler";
import styled, { useTheme } from "styled-components/native";

import { FlexColumn } from "../../ui/layout";
import { Screen } from "../common/Screen";
import { ActiveLookPanel } from "./ActiveLookPanel";
import { HomeControls } from "./HomeControls";
import { HomeHeader } from "./HomeHeader";
import { LauncherPreview } from "./LauncherPreview";

/** The side padding is inside the scroll view, which would otherwise clip the ambient glow. */
const Content = styled.View(
  ({ theme: { layout, window } }) => `
  flex-grow: 1;
  padding-top: ${layout.padding.top - window.insets.top}px;
  padding-right: ${layout.padding.right}px;
  padding-bottom: ${layout.padding.bottom}px;
  padding-left: ${layout.padding.left}px;
  overflow: hidden;
`,
);

const Panes = styled.View`
  flex-grow: 1;
  flex-direction: ${({ theme }) => (theme.layout.isLandscape ? "row" : "column")};
  column-gap: 24px;
`;

export function HomeScreen(): ReactNode {
  const { insets } = useTheme().window;
  const [isLauncherVisible, setIsLauncherVisible] = useState(false);
  return (
    <Screen>
      <FlexColumn
        aria-hidden={isLauncherVisible}
        collapsable={false}
        style={{ paddingTop: insets.top }}
      >
        <ScrollView contentContainerStyle={{ flexGrow: 1 }} showsVerticalScrollIndicator={false}>
          <Content>
            <HomeHeader />
            <Panes>
              <ActiveLookPanel onHoldChange={setIsLauncherVisible} />
              <HomeControls />
            </Panes>
          </Content>
        </ScrollView>
      </FlexColumn>
      {isLauncherVisible && <LauncherPreview onClose={() => setIsLauncherVisible(false)} />}
    </Screen>
  );
}
