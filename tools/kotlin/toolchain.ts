import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import which from "which";

const TOOL_DESCRIPTIONS = {
  java: "JDK 17",
  kotlin: "the Kotlin 2.1 compiler",
  kotlinc: "the Kotlin 2.1 compiler",
  ktlint: "ktlint 1.8",
};
type Tool = keyof typeof TOOL_DESCRIPTIONS;

/** Where Debian installs Java libraries. */
const DEFAULT_JAR_DIRECTORY = "/usr/share/java";

/** The optimizing JIT distorts allocation counts: its escape analysis removes allocations. */
const BASELINE_JIT_OPTION = "-J-XX:TieredStopAtLevel=1";

const CORE_PACKAGE_PATH = "java/app/rimlight/overlay/core";

export const TOOLS_DIRECTORY = path.resolve(__dirname, "..");
export const MODULE_DIRECTORY = path.resolve(TOOLS_DIRECTORY, "../modules/edge-overlay/android");
export const CORE_SOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, "src/main", CORE_PACKAGE_PATH);
export const CORE_TEST_DIRECTORY = path.join(MODULE_DIRECTORY, "src/test", CORE_PACKAGE_PATH);

/** A missing or failed tool. The message is complete without a stack trace. */
export class ToolchainError extends Error {}

function findTool(tool: Tool): string {
  const executablePath = which.sync(tool, { nothrow: true });
  if (executablePath === null) {
    throw new ToolchainError(
      `No "${tool}" executable on PATH. Install ${TOOL_DESCRIPTIONS[tool]}.`,
    );
  }
  return executablePath;
}

export function findJar(fileName: string): string {
  const jarDirectory = process.env.JAR_DIRECTORY ?? DEFAULT_JAR_DIRECTORY;
  const jarPath = path.resolve(jarDirectory, fileName);
  if (!existsSync(jarPath)) {
    throw new ToolchainError(
      `No ${fileName} in ${jarDirectory}. Install it there or set JAR_DIRECTORY.`,
    );
  }
  return jarPath;
}

/** Returns the paths, relative to `directory`, of the files below it that end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(suffix))
    .sort();
}

/** Runs `tool` in the module's directory, which is the working directory of tests under Gradle. */
export function runTool(tool: Tool, toolArguments: string[]): void {
  // Every tool is a launcher script that needs a JVM.
  findTool("java");
  const { status, signal, error } = spawnSync(findTool(tool), toolArguments, {
    cwd: MODULE_DIRECTORY,
    stdio: "inherit",
  });
  if (error !== undefined) throw error;
  if (status !== 0) throw new ToolchainError(`${tool} exited with ${status ?? signal}.`);
}

export type KotlinBuild = {
  /** Holds the class files. It is deleted when the build's callback returns. */
  outputDirectory: string;
  runClass: (className: string, programArguments: string[]) => void;
};

/** Compiles `sourcePaths` into a new temporary directory and returns the result of `callback`. */
export function withKotlinBuild<Result>(
  sourcePaths: string[],
  jarPaths: string[],
  callback: (build: KotlinBuild) => Result,
): Result {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "rimlight-kotlin-"));
  const classPath = [outputDirectory, ...jarPaths].join(path.delimiter);
  try {
    runTool("kotlinc", ["-Werror", "-cp", classPath, "-d", outputDirectory, ...sourcePaths]);
    return callback({
      outputDirectory,
      runClass: (className, programArguments) =>
        runTool("kotlin", [BASELINE_JIT_OPTION, "-cp", classPath, className, ...programArguments]),
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
