import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../ui/layout";
import { SectionHeader } from "../../ui/SectionHeader";
import { SwitchRow } from "../../ui/SwitchRow";
import { LengthSlider } from "./LengthSlider";
import { useDraftField } from "./useDraftField";

export function HaloSection(): ReactNode {
  const { t } = useTranslation();
  const haloOn = useDraftField("haloOn");
  return (
    <>
      <SectionHeader title={t("editor.haloSection")} />
      <Card style={{ paddingBottom: haloOn.value ? 8 : 0 }}>
        <SwitchRow label={t("editor.haloOn")} isOn={haloOn.value} onChange={haloOn.onChange} />
        {haloOn.value && <LengthSlider setting="haloSize" />}
      </Card>
    </>
  );
}
