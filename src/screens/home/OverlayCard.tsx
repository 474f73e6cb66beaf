import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useRootState } from "../../state/hooks";
import { Card, Circle, Row } from "../../ui/layout";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import { useFeedback } from "../common/useFeedback";
import { OverlayPrompt } from "./OverlayPrompt";

const STATUS_STYLES = {
  off: { key: "overlay.off", color: "secondary" },
  running: { key: "overlay.running", color: "success" },
  pausedScreenOff: { key: "overlay.running", color: "success" },
  needsPermission: { key: "overlay.needsPermission", color: "warning" },
} as const;

const Toggle = styled(SwitchRow)`
  padding: ${({ theme }) => (theme.layout.isShort ? 10 : 17)}px 20px;
`;

export function OverlayCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, overlayEnabled } = useRootState((state) => state.statusReport);
  const enableOverlay = useRootState((state) => state.enableOverlay);
  const disableOverlay = useRootState((state) => state.disableOverlay);
  const { reportFailure } = useFeedback();
  const { key, color } = STATUS_STYLES[status];

  function setOverlayEnabled(isEnabled: boolean): void {
    const change = isEnabled ? enableOverlay() : disableOverlay();
    change.catch((error) => reportFailure(error, "error.overlay"));
  }

  return (
    <Card>
      <Toggle
        label={t("overlay.title")}
        accessibilityHint={t(key)}
        isOn={overlayEnabled}
        onChange={setOverlayEnabled}
      >
        <Text variant="heading">{t("overlay.title")}</Text>
        <Row $gap={6}>
          {status !== "off" && <Circle $size={7} $color={colors[color]} />}
          <Text variant="secondary" color={color} accessibilityLiveRegion="polite">
            {t(key)}
          </Text>
        </Row>
      </Toggle>
      <OverlayPrompt onRetry={() => setOverlayEnabled(true)} />
    </Card>
  );
}
