import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useRootStore } from "../../state/hooks";
import { selectActiveLook } from "../../state/selectors";
import { CenteredText, Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { NameSheet } from "../common/NameSheet";
import { useActivateSavedLook } from "../common/useActivateSavedLook";

const Capsule = styled(Touchable)`
  align-self: center;
  justify-content: center;
  max-width: 100%;
  min-height: ${({ theme }) => theme.touchTargetSize}px;
  margin-top: ${({ theme }) => (theme.layout.isShort ? 12 : 20)}px;
  padding: 8px 20px;
  border-radius: ${({ theme }) => theme.touchTargetSize / 2}px;
  background-color: ${({ theme }) => theme.colors.control};
`;

/** Marks the active look as edited and saves its applied edits as a new look. */
export function EditedShortcut(): ReactNode {
  const { t } = useTranslation();
  const store = useRootStore();
  const activateSavedLook = useActivateSavedLook();
  const [isNaming, setIsNaming] = useState(false);

  async function saveEdits(name: string): Promise<void> {
    const state = store.getState();
    await activateSavedLook(await state.createLook(name, selectActiveLook(state)));
    setIsNaming(false);
  }

  return (
    <>
      <Capsule onPress={() => setIsNaming(true)}>
        <CenteredText variant="secondary">
          {t("look.edited")} · <Text variant="label">{t("action.saveAsNew")}</Text>
        </CenteredText>
      </Capsule>
      {isNaming && <NameSheet onSave={saveEdits} onClose={() => setIsNaming(false)} />}
    </>
  );
}
