import type { ReactNode } from "react";
import styled from "styled-components/native";

import type { Effect } from "../../look/look";
import { useRootState } from "../../state/hooks";
import { selectActiveLook } from "../../state/selectors";
import { EffectStrip } from "../../ui/EffectStrip";
import { StorageWarning } from "../common/StorageWarning";
import { useFeedback } from "../common/useFeedback";
import { HomeNavigation } from "./HomeNavigation";
import { OverlayCard } from "./OverlayCard";

const Container = styled.View`
  align-self: center;
  width: ${({ theme }) => (theme.layout.isLandscape ? 48 : 100)}%;
  max-width: ${({ theme }) => theme.layout.maxColumnWidth}px;
  gap: 10px;
  padding-top: ${({ theme }) => (theme.layout.isLandscape ? 8 : 0)}px;
`;

export function HomeControls(): ReactNode {
  const activeEffect = useRootState((state) => selectActiveLook(state).effect);
  const applyEdits = useRootState((state) => state.applyEdits);
  const { reportFailure } = useFeedback();

  function applyEffect(effect: Effect): void {
    applyEdits({ effect }).catch((error) => reportFailure(error, "error.apply"));
  }

  return (
    <Container>
      <StorageWarning />
      <EffectStrip value={activeEffect} onChange={applyEffect} />
      <OverlayCard />
      <HomeNavigation />
    </Container>
  );
}
