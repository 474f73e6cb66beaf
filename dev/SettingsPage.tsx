import type { ReactNode } from "react";
import styled from "styled-components/native";
import { useStore } from "zustand";

import { en } from "../src/i18n/en";
import { Button } from "../src/ui/Button";
import { Card } from "../src/ui/layout";
import { SwitchRow } from "../src/ui/SwitchRow";
import { Text } from "../src/ui/Text";
import { overlay } from "./fakeServices";

export const SystemPage = styled.View`
  position: absolute;
  inset: 0;
  gap: 16px;
  padding: 72px 24px 24px;
  overflow: scroll;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

/** Stands in for the Android settings page that the app opened. */
export function SettingsPage(): ReactNode {
  const { openSettingsPage: permission, permissions } = useStore(overlay.device);
  if (permission === null) return null;
  return (
    <SystemPage>
      <Text role="heading" variant="title">
        Android settings (simulated)
      </Text>
      <Card>
        <SwitchRow
          label={en[`permissions.${permission}`]}
          isOn={permissions[permission]}
          onChange={(isOn) => overlay.setPermission(permission, isOn)}
        />
      </Card>
      <Button
        label="Return to Rimlight"
        variant="primary"
        onPress={() => overlay.closeSettingsPage()}
      />
    </SystemPage>
  );
}
