import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/android";

export type AndroidBundle = { bytecodePath: string; assetPaths: string[]; sourcePaths: string[] };

type ExportMetadata = { fileMetadata: { android: { bundle: string; assets: { path: string }[] } } };

function readExportFile(fileName: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8");
}

/** Exports the production entry. `sourcePaths` are relative to the project and start with a slash. */
export function exportAndroidBundle(): AndroidBundle {
  // Under Jest's NODE_ENV, Expo would export a test build.
  execFileSync("npm", ["run", "export:android"], {
    env: { ...process.env, NODE_ENV: "production" },
  });
  const metadata: ExportMetadata = JSON.parse(readExportFile("metadata.json"));
  const { bundle, assets } = metadata.fileMetadata.android;
  const sourceMap: { sources: string[] } = JSON.parse(readExportFile(`${bundle}.map`));
  return {
    bytecodePath: path.join(OUTPUT_DIRECTORY, bundle),
    assetPaths: assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)),
    sourcePaths: sourceMap.sources,
  };
}
