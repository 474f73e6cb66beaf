import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useRootState } from "../../state/hooks";
import { selectDraft } from "../../state/selectors";
import { FlexColumn } from "../../ui/layout";
import { ScrollingColumns } from "../../ui/ScrollingColumns";
import { NameSheet } from "../common/NameSheet";
import { ScreenHeader } from "../common/ScreenHeader";
import { Snackbar } from "../common/Snackbar";
import { CalibrationSection } from "./CalibrationSection";
import { ColorsSection } from "./ColorsSection";
import { DiscardPrompt } from "./DiscardPrompt";
import { EditedBadge } from "./EditedBadge";
import { EditorActions } from "./EditorActions";
import { EffectSection } from "./EffectSection";
import { HaloSection } from "./HaloSection";
import { MotionSection } from "./MotionSection";
import { useDraftActions } from "./useDraftActions";

const HeaderActions = styled.View`
  width: ${({ theme }) => theme.layout.columnWidth}px;
`;

const Footer = styled.View`
  padding: 12px 0 ${({ theme }) => theme.layout.padding.bottom}px;
`;

export function DraftForm({ isNewLook }: { isNewLook: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isLandscape, padding } = useTheme().layout;
  const name = useRootState((state) => selectDraft(state).look.name);
  const { saveDraftAsNew } = useDraftActions();
  const [isNaming, setIsNaming] = useState(false);

  // In landscape the actions join the header, which leaves the height to the controls.
  const actions = <EditorActions onSaveAsNew={() => setIsNaming(true)} />;
  const paddingBottom = isLandscape ? padding.bottom : 0;

  return (
    <>
      <ScreenHeader title={isNewLook ? t("looks.new") : name}>
        <EditedBadge />
        {isLandscape && <HeaderActions>{actions}</HeaderActions>}
      </ScreenHeader>
      <FlexColumn>
        <ScrollingColumns
          paddingBottom={paddingBottom}
          header={<EffectSection />}
          first={
            <>
              <ColorsSection />
              <MotionSection />
            </>
          }
          second={
            <>
              <HaloSection />
              <CalibrationSection />
            </>
          }
        />
        <Snackbar bottom={paddingBottom} />
      </FlexColumn>
      {!isLandscape && <Footer>{actions}</Footer>}
      {isNaming && <NameSheet onSave={saveDraftAsNew} onClose={() => setIsNaming(false)} />}
      <DiscardPrompt />
    </>
  );
}
