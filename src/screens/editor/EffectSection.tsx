import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EffectStrip } from "../../ui/EffectStrip";
import { Column } from "../../ui/layout";
import { Note } from "../../ui/Note";
import { useDraftField } from "./useDraftField";

export function EffectSection(): ReactNode {
  const { t } = useTranslation();
  const effect = useDraftField("effect");
  return (
    <Column $gap={4}>
      <EffectStrip {...effect} />
      {effect.value === "steady" && <Note icon="info" message={t("effect.burnIn")} />}
    </Column>
  );
}
