import { router } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { BUILT_IN_LOOKS } from "../../look/builtInLooks";
import type { Look } from "../../look/look";
import { useRootState, useRootStore } from "../../state/hooks";
import { selectLookById } from "../../state/selectors";
import { IconButton } from "../../ui/IconButton";
import { PaddedScreen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { Snackbar } from "../common/Snackbar";
import { StorageWarning } from "../common/StorageWarning";
import { useLookSelection } from "../common/useLookSelection";
import { LookList, type LookSection } from "./LookList";
import { LookMenu } from "./LookMenu";

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
  gap: ${({ theme }) => theme.columnGap}px;
`;

function openNewLook(): void {
  router.navigate({ pathname: "/editor", params: { look: "new" } });
}

export function LooksScreen(): ReactNode {
  const { t } = useTranslation();
  const { layout } = useTheme();
  const store = useRootStore();
  const userLooks = useRootState((state) => state.userLooks);
  const { requestActivation, replaceEditsSheet } = useLookSelection();
  const [menuLook, setMenuLook] = useState<Look>();
  const openMenu = useCallback(
    (id: string) => setMenuLook(selectLookById(store.getState(), id)),
    [store],
  );

  const sections: LookSection[] = [
    { key: "user", title: t("looks.userSection"), data: userLooks },
    { key: "builtIn", title: t("looks.builtInSection"), data: BUILT_IN_LOOKS },
  ];
  const sectionsByColumn = layout.hasTwoColumns ? sections.map((section) => [section]) : [sections];

  return (
    <PaddedScreen>
      <ScreenHeader title={t("looks.title")}>
        <IconButton icon="add" label={t("looks.new")} onPress={openNewLook} />
      </ScreenHeader>
      <StorageWarning />
      <Columns>
        {sectionsByColumn.map((columnSections) => (
          <LookList
            key={columnSections[0].key}
            sections={columnSections}
            onActivate={requestActivation}
            onOpenMenu={openMenu}
            onCreate={openNewLook}
          />
        ))}
        <Snackbar bottom={layout.padding.bottom} />
      </Columns>
      {replaceEditsSheet}
      {menuLook && <LookMenu look={menuLook} onClose={() => setMenuLook(undefined)} />}
    </PaddedScreen>
  );
}
