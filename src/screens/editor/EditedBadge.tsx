import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { getChangedKeys } from "../../look/settings";
import { useRootState } from "../../state/hooks";
import { selectDraft, selectSourceLook } from "../../state/selectors";
import type { RootState } from "../../state/store";
import { Text } from "../../ui/Text";

const Capsule = styled.View`
  padding: 5px 12px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.control};
`;

function selectDiffersFromSource(state: RootState): boolean {
  return getChangedKeys(selectDraft(state).look, selectSourceLook(state)).length > 0;
}

export function EditedBadge(): ReactNode {
  const { t } = useTranslation();
  if (!useRootState(selectDiffersFromSource)) return null;
  return (
    <Capsule>
      <Text variant="caption">{t("look.edited")}</Text>
    </Capsule>
  );
}
