import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column, PaddedCard } from "../../ui/layout";
import { Note } from "../../ui/Note";
import { SectionHeader } from "../../ui/SectionHeader";

export function PlatformLimits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionHeader title={t("limits.title")} />
      <PaddedCard>
        <Note icon="opacity" message={t("limits.opacity")} />
        <Note icon="keyboard" message={t("limits.layering")} />
        <Note icon="lock" message={t("limits.secureScreens")} />
        <Note icon="touch_app" message={t("limits.blockedTaps")} />
        <Note icon="power_settings_new" message={t("limits.autostart")} />
      </PaddedCard>
    </Column>
  );
}
