import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styled from "styled-components/native";

import { useRootState, useRootStore } from "../../state/hooks";
import { selectActiveLook, selectIsEdited } from "../../state/selectors";
import { getAdjustableProps, type Direction } from "../../ui/accessibility";
import { playHaptic } from "../../ui/haptics";
import { CenteredText } from "../../ui/Text";
import { Snackbar } from "../common/Snackbar";
import { useLookSelection } from "../common/useLookSelection";
import { AmbientGlow } from "./AmbientGlow";
import { EditedShortcut } from "./EditedShortcut";
import { selectAdjacentLookId, selectLookPosition } from "./lookOrder";
import { LookPager } from "./LookPager";
import { LookTitle } from "./LookTitle";

const Container = styled.View`
  flex-grow: 1;
  flex-basis: ${({ theme }) => (theme.layout.isLandscape ? "0px" : "auto")};
`;

const GlowArea = styled.View`
  position: absolute;
  inset: -64px -48px;
  pointer-events: none;
`;

/** Transparent rather than unmounted behind the snackbar, so that the look's name does not move. */
const Footnote = styled(CenteredText)<{ $isCovered: boolean }>`
  min-height: 28px;
  padding: 0 12px 12px;
  opacity: ${({ $isCovered }) => ($isCovered ? 0 : 1)};
`;

export function ActiveLookPanel({
  onHoldChange,
}: {
  onHoldChange: (isHeld: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const { name, colors, effect } = useRootState(selectActiveLook);
  const { index, count } = useRootState(selectLookPosition);
  const isEdited = useRootState(selectIsEdited);
  const hasNotice = useRootState((state) => state.notice !== null);
  const { requestActivation, replaceEditsSheet } = useLookSelection();
  const [isHintVisible, setIsHintVisible] = useState(() => !store.getState().appState.firstRunDone);
  useEffect(() => store.getState().cacheAppState({ firstRunDone: true }), [store]);

  function activateAdjacentLook(direction: Direction): void {
    requestActivation(selectAdjacentLookId(store.getState(), direction));
  }

  function handleHoldChange(isHeld: boolean): void {
    if (isHeld) playHaptic("longPress");
    setIsHintVisible(false);
    onHoldChange(isHeld);
  }

  const adjustableProps = getAdjustableProps({
    label: t("home.activeLook"),
    valueText: t("home.lookPosition", { name, position: index + 1, total: count }),
    onAdjust: activateAdjacentLook,
    longPress: { label: t("home.showLauncher"), onPerform: () => handleHoldChange(true) },
  });
  const hint = isHintVisible ? t("home.hint") : "";

  return (
    <Container>
      <GlowArea aria-hidden>
        <AmbientGlow colors={colors} />
      </GlowArea>
      <LookPager onSwipe={activateAdjacentLook} onHoldChange={handleHoldChange}>
        <View {...adjustableProps}>
          <LookTitle name={name} colors={colors} />
        </View>
        {isEdited && <EditedShortcut />}
      </LookPager>
      <Footnote $isCovered={hasNotice} variant="caption" color="secondary">
        {effect === "steady" ? t("effect.burnIn") : hint}
      </Footnote>
      <Snackbar />
      {replaceEditsSheet}
    </Container>
  );
}
