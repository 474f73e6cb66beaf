import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import type { TextInputProps, TextStyle } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Column, Row } from "./layout";
import { InlineError } from "./StatusText";
import type { ColorName } from "./theme";

type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

const Outline = styled(Row)<{ $color: ColorName }>`
  padding: 0 16px;
  gap: 12px;
  border: 1.5px solid ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${({ theme }) => theme.radii.field}px;
`;

/** `Outline` shows the focus, so the input draws no outline of its own. */
const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 54,
  padding: 0,
  outlineStyle: "solid",
  outlineWidth: 0,
};

/** A single-line field for use inside a `Sheet`. */
export function TextField({
  label,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validOutlineColor = isFocused ? "primary" : "outline";
  return (
    <Column $gap={8}>
      <Outline $color={errorMessage === undefined ? validOutlineColor : "error"}>
        {leading}
        <BottomSheetTextInput
          style={[INPUT_STYLE, { color: colors.primary, fontSize: typography.heading.size }]}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          selectionColor={colors.outline}
          selectionHandleColor={colors.primary}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </Outline>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
    </Column>
  );
}
