import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ICONS, PROJECT_ROOT, renderIcon } from "./icons";

for (const icon of ICONS) {
  const filePath = path.join(PROJECT_ROOT, icon.outputPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, renderIcon(icon));
  console.log(icon.outputPath);
}
