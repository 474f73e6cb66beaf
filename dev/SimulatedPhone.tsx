import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import styled, { ThemeProvider } from "styled-components/native";

import { createTheme } from "../src/ui/theme";
import { DeviceControls } from "./DeviceControls";
import { overlay } from "./fakeServices";
import { OverlayWindow } from "./OverlayWindow";
import { getPhoneLayout } from "./phoneLayout";
import { SettingsPage, SystemPage } from "./SettingsPage";
import { CORNER_RADIUS, createDisplayInfo, createWindowMetrics } from "./simulatedDisplay";
import { SystemBars } from "./SystemBars";
import { FONT_SCALE } from "./urlOptions";

const Desktop = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background-color: #26262c;
`;

const Display = styled.View<{ $isFramed: boolean }>`
  width: ${({ theme }) => theme.window.width}px;
  height: ${({ theme }) => theme.window.height}px;
  overflow: clip;
  user-select: none;
  background-color: ${({ theme }) => theme.colors.background};
  ${({ $isFramed }) => ($isFramed ? `border-radius: ${CORNER_RADIUS}px; box-shadow: 0 0 0 8px #0b0b0d;` : "")}
`;

const Sidebar = styled.View`
  width: 280px;
`;

/** Shows the app in a phone-sized frame with controls beside it, or fills a smaller window. */
export function SimulatedPhone({ children }: PropsWithChildren): ReactNode {
  const browser = useWindowDimensions();
  const [isShadeOpen, setIsShadeOpen] = useState(false);
  const { isFramed, width, height } = getPhoneLayout(browser);

  const theme = useMemo(
    () => createTheme(createWindowMetrics({ width, height }, FONT_SCALE)),
    [width, height],
  );
  const displayInfo = useMemo(
    () => createDisplayInfo({ width, height }, browser.scale),
    [width, height, browser.scale],
  );
  useEffect(() => overlay.setDisplayInfo(displayInfo), [displayInfo]);

  return (
    <ThemeProvider theme={theme}>
      <Desktop>
        <Display $isFramed={isFramed}>
          {children}
          <SettingsPage />
          {isShadeOpen && (
            <SystemPage>
              <DeviceControls />
            </SystemPage>
          )}
          <OverlayWindow displayInfo={displayInfo} />
          <SystemBars onStatusBarPress={() => setIsShadeOpen(!isShadeOpen)} />
        </Display>
        {isFramed && (
          <Sidebar>
            <DeviceControls />
          </Sidebar>
        )}
      </Desktop>
    </ThemeProvider>
  );
}
