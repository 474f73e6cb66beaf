import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Touchable } from "../../ui/Touchable";
import { ColorDisc } from "./ColorDisc";
import { QUICK_COLORS } from "./quickColors";

const Container = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
  margin: 0 -10px;
`;

/** Narrower windows get two rows, since one row would make the swatches too small to tap. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 372;

function getColumnCount(windowWidth: number): number {
  const rowCount = windowWidth >= MIN_SINGLE_ROW_WINDOW_WIDTH ? 1 : 2;
  return Math.ceil(QUICK_COLORS.length / rowCount);
}

const Cell = styled.View`
  width: ${({ theme }) => Math.floor(100 / getColumnCount(theme.window.width))}%;
  align-items: center;
`;

const Swatch = styled(Touchable)`
  padding: 5px;
  border-radius: 24px;
`;

export function QuickSwatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Container role="radiogroup" aria-label={t("colors.title")}>
      {QUICK_COLORS.map(({ name, color }) => (
        <Cell key={name}>
          <Swatch
            role="radio"
            aria-label={t(`swatch.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
          >
            <ColorDisc $size={38} $color={color}>
              {color === value && <Icon name="check" color="onPrimary" />}
            </ColorDisc>
          </Swatch>
        </Cell>
      ))}
    </Container>
  );
}
