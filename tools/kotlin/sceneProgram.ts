import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { DisplayInfo } from "../../src/geometry/displayCalibration";
import type { Look } from "../../src/look/look";
import { serializeLook } from "../../src/overlay/serializeLook";
import { CORE_SOURCE_DIRECTORY, findJar, withKotlinBuild } from "./toolchain";

export type DisplayGeometry = Pick<DisplayInfo, "widthPx" | "heightPx" | "density" | "rotation">;

export type SceneRequest = { look: Look; display: DisplayGeometry; phases: number[] };

/**
 * Compiles the Kotlin core with `sourcePaths`, the first of which has a `main` that calls
 * `runSceneProgram` in SceneProgram.kt, and returns the program's result for each request.
 */
export function runSceneProgram<Result>(sourcePaths: string[], requests: SceneRequest[]): Result[] {
  const mainClassName = `app.rimlight.tools.${path.basename(sourcePaths[0], ".kt")}Kt`;
  const commonPaths = [CORE_SOURCE_DIRECTORY, path.join(__dirname, "SceneProgram.kt")];
  const input = requests.map(({ look, ...rest }) => ({ lookJson: serializeLook(look), ...rest }));

  return withKotlinBuild([...commonPaths, ...sourcePaths], [findJar("gson.jar")], (build) => {
    const inputPath = path.join(build.outputDirectory, "input.json");
    const outputPath = path.join(build.outputDirectory, "output.json");
    writeFileSync(inputPath, JSON.stringify(input));
    build.runClass(mainClassName, [inputPath, outputPath]);
    return JSON.parse(readFileSync(outputPath, "utf8"));
  });
}
