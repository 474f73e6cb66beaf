import path from "node:path";

import {
  CORE_SOURCE_DIRECTORY,
  CORE_TEST_DIRECTORY,
  findFiles,
  findJar,
  MODULE_DIRECTORY,
  runTool,
  ToolchainError,
  TOOLS_DIRECTORY,
  withKotlinBuild,
} from "./toolchain";

function findTestClasses(outputDirectory: string): string[] {
  const classFiles = findFiles(outputDirectory, "Test.class");
  if (classFiles.length === 0) {
    throw new ToolchainError(
      `No class in ${CORE_TEST_DIRECTORY} has a name that ends with "Test".`,
    );
  }
  return classFiles.map((classFile) => classFile.replace(/\.class$/, "").replaceAll(path.sep, "."));
}

function runUnitTests(): void {
  const jarPaths = ["gson.jar", "junit4.jar", "hamcrest.jar"].map(findJar);
  withKotlinBuild([CORE_SOURCE_DIRECTORY, CORE_TEST_DIRECTORY], jarPaths, (build) => {
    build.runClass("org.junit.runner.JUnitCore", findTestClasses(build.outputDirectory));
  });
}

function lintSources(): void {
  const sourcePaths = [path.join(MODULE_DIRECTORY, "src"), TOOLS_DIRECTORY].flatMap((directory) =>
    findFiles(directory, ".kt").map((filePath) => path.join(directory, filePath)),
  );
  runTool("ktlint", sourcePaths);
}

try {
  runUnitTests();
  lintSources();
} catch (error) {
  if (!(error instanceof ToolchainError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
