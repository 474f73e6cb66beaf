import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { Column, FlexColumn } from "../../ui/layout";
import { Note } from "../../ui/Note";
import { ScrollingColumns } from "../../ui/ScrollingColumns";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { PaddedScreen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { Snackbar } from "../common/Snackbar";
import { PermissionCard } from "./PermissionCard";
import { PlatformLimits } from "./PlatformLimits";

const Introduction = styled(Text)`
  padding: 4px 6px ${({ theme }) => (theme.layout.hasTwoColumns ? 0 : 20)}px;
`;

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns, padding } = useTheme().layout;
  return (
    <PaddedScreen>
      <ScreenHeader title={t("permissions.title")} />
      <FlexColumn>
        <ScrollingColumns
          paddingBottom={padding.bottom}
          header={<Introduction color="secondary">{t("permissions.intro")}</Introduction>}
          first={
            <>
              {hasTwoColumns && <SectionHeader title={t("overlay.title")} />}
              <Column $gap={10}>
                <PermissionCard permission="drawOverApps" icon="layers" />
                <PermissionCard permission="notifications" icon="notifications" />
                <PermissionCard permission="runAtStartup" icon="restart_alt" />
              </Column>
            </>
          }
          second={
            <Column $gap={12}>
              <PlatformLimits />
              <Note icon="wifi_off" message={t("permissions.privacy")} />
            </Column>
          }
        />
        <Snackbar bottom={padding.bottom} />
      </FlexColumn>
    </PaddedScreen>
  );
}
