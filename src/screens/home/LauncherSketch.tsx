import { chunk } from "es-toolkit/array/chunk";
import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { Icon, type IconName } from "../../ui/Icon";
import { Card, Circle, Column, FlexColumn, Row } from "../../ui/layout";

const APP_ICONS: IconName[] = [
  "call",
  "chat_bubble",
  "language",
  "photo_camera",
  "mail",
  "map",
  "image",
  "music_note",
  "calendar_today",
  "schedule",
  "folder",
  "settings",
  "calculate",
  "wallet",
  "movie",
  "edit_note",
];

const APP_ICON_SIZE = 56;
const APP_ROW_HEIGHT = 96;

/** Height of the widget, the search bar and the margins around them. */
const RESERVED_HEIGHT = 300;

const Container = styled(FlexColumn)`
  align-self: center;
  width: 100%;
  max-width: 760px;
  padding: ${({ theme }) => theme.layout.padding.top + 24}px 32px
    ${({ theme }) => theme.layout.padding.bottom + 12}px;
`;

const Widget = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 20px;
  gap: 16px;
`;

const TextPlaceholder = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.selectedSurface};
`;

const AppCell = styled.View`
  flex: 1;
  height: ${APP_ROW_HEIGHT}px;
  align-items: center;
  gap: 10px;
`;

const SearchBar = styled(Row)`
  justify-content: space-between;
  padding: 16px 20px;
  border-radius: 27px;
  background-color: ${({ theme }) => theme.colors.control};
`;

/** A generic home screen: a widget, rows of apps and a search bar. */
export function LauncherSketch(): ReactNode {
  const { colors, layout, window } = useTheme();
  const columnCount = layout.hasTwoColumns ? 8 : 4;
  const maxRowCount = Math.floor(Math.max(window.height - RESERVED_HEIGHT, 0) / APP_ROW_HEIGHT);
  const iconRows = chunk(APP_ICONS, columnCount).slice(0, maxRowCount);
  return (
    <Container>
      <Widget>
        <Icon name="partly_cloudy_day" size={44} color="secondary" />
        <Column $gap={12}>
          <TextPlaceholder $width={132} />
          <TextPlaceholder $width={84} />
        </Column>
      </Widget>
      <FlexColumn style={{ flexDirection: "column-reverse" }}>
        {iconRows.map((icons) => (
          <Row key={icons[0]}>
            {icons.map((icon) => (
              <AppCell key={icon}>
                <Circle $size={APP_ICON_SIZE} $color={colors.control}>
                  <Icon name={icon} size={26} color="secondary" />
                </Circle>
                <TextPlaceholder $width={36} />
              </AppCell>
            ))}
          </Row>
        ))}
      </FlexColumn>
      <SearchBar>
        <Icon name="search" color="secondary" />
        <Icon name="mic" color="secondary" />
      </SearchBar>
    </Container>
  );
}
