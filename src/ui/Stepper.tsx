import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { stepInRange } from "../look/ranges";
import type { Direction } from "./accessibility";
import { playHaptic } from "./haptics";
import { IconButton } from "./IconButton";
import { Row, WrappingRow } from "./layout";
import type { NumericControlProps } from "./Slider";
import { CenteredText, Text } from "./Text";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 30;

const Container = styled(WrappingRow)`
  padding: 6px 16px;
`;

const ValueText = styled(CenteredText)`
  min-width: 80px;
`;

function StepButton({
  direction,
  label,
  value,
  range,
  onChange,
}: NumericControlProps & { direction: Direction }): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const nextValue = stepInRange(value, direction, range);
  const isAtLimit = nextValue === value;
  if (isAtLimit && isHeld) setIsHeld(false);

  function applyStep(): void {
    playHaptic("tick");
    onChange(nextValue);
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      icon={direction === 1 ? "add" : "remove"}
      label={t(direction === 1 ? "action.increase" : "action.decrease", { name: label })}
      disabled={isAtLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={applyStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

/** Minus and plus buttons that repeat while held. */
export function Stepper(props: NumericControlProps): ReactNode {
  return (
    <Container>
      <Text>{props.label}</Text>
      <Row $gap={4} style={{ marginLeft: "auto" }}>
        <StepButton {...props} direction={-1} />
        <ValueText accessibilityLiveRegion="polite">{props.valueText}</ValueText>
        <StepButton {...props} direction={1} />
      </Row>
    </Container>
  );
}
