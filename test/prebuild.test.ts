import { AndroidConfig, XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type ManifestElement = { $: Record<string, string | undefined> };

const CHECKOUT_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];

let projectRoot: string;
let appManifest: Manifest;
let moduleManifest: Manifest;
/** The app's manifest and those of all autolinked libraries. Maven dependencies are not included. */
let releaseManifests: Manifest[];

function runCli(...cliArguments: string[]) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1" };
  return execFileSync("npx", cliArguments, {
    cwd: projectRoot,
    env,
    encoding: "utf8",
    stdio: "pipe",
  });
}

function queryAutolinking(command: string) {
  return JSON.parse(runCli("expo-modules-autolinking", command, "--platform=android", "--json"));
}

function findLibraryManifestPaths() {
  const expoModules: { projects: { sourceDir: string }[] }[] = queryAutolinking("resolve").modules;
  const reactNativeModules = Object.values<{ platforms: { android: { sourceDir: string } } }>(
    queryAutolinking("react-native-config").dependencies,
  );
  const projects = [
    ...expoModules.flatMap((library) => library.projects),
    ...reactNativeModules.map((library) => library.platforms.android),
  ];
  return projects
    .flatMap(({ sourceDir }) => [`${sourceDir}/src/main`, `${sourceDir}/src/release`])
    .map((sourceSetDirectory) => path.join(sourceSetDirectory, "AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
}

function readManifest(sourceSetPath: string) {
  return readAndroidManifestAsync(path.join(projectRoot, sourceSetPath, "AndroidManifest.xml"));
}

function readResource(resourcePath: string) {
  return readFileSync(path.join(projectRoot, "android/app/src/main/res", resourcePath), "utf8");
}

/** Returns the sorted names that remain of `elements` once each tools:node="remove" is applied. */
function getMergedNames(elements: ManifestElement[]) {
  const names = new Set(elements.map(({ $ }) => String($["android:name"])));
  for (const { $ } of elements) {
    if ($["tools:node"] === "remove") names.delete(String($["android:name"]));
  }
  return [...names].sort();
}

function getComponents({ manifest }: Manifest): ManifestElement[] {
  const componentTags = ["activity", "activity-alias", "provider", "receiver", "service"];
  return Object.entries(manifest.application?.[0] ?? {})
    .filter(([tag]) => componentTags.includes(tag))
    .flatMap(([, elements]) => elements as ManifestElement[]);
}

beforeAll(async () => {
  projectRoot = mkdtempSync(path.join(tmpdir(), "rimlight-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(CHECKOUT_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(CHECKOUT_ROOT, "node_modules"), path.join(projectRoot, "node_modules"));
  runCli("expo", "prebuild", "--platform=android", "--no-install");

  appManifest = await readManifest("android/app/src/main");
  moduleManifest = await readManifest("modules/edge-overlay/android/src/main");
  const libraryManifests = findLibraryManifestPaths().map(readAndroidManifestAsync);
  releaseManifests = [appManifest, ...(await Promise.all(libraryManifests))];
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

test("a release holds exactly the five permissions of the overlay", () => {
  const permissions = releaseManifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);

  expect(getMergedNames(permissions)).toEqual([
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.SYSTEM_ALERT_WINDOW",
  ]);
});

test("a release exports only the main activity", () => {
  const exportedComponents = releaseManifests
    .flatMap(getComponents)
    .filter(({ $ }) => $["android:exported"] === "true");

  expect(getMergedNames(exportedComponents)).toEqual([".MainActivity"]);
});

test("the exported receiver of AndroidX is removed", () => {
  expect(getComponents(appManifest).map(({ $ }) => $)).toContainEqual({
    "android:name": "androidx.profileinstaller.ProfileInstallReceiver",
    "tools:node": "remove",
  });
});

test.each(["debug", "debugOptimized"])("a %s build holds INTERNET", async (sourceSet) => {
  const { manifest } = await readManifest(`android/app/src/${sourceSet}`);

  expect(manifest["uses-permission"]).toContainEqual({
    $: { "android:name": "android.permission.INTERNET", "tools:node": "replace" },
  });
});

test("backup is off and uses the data extraction rules", () => {
  expect(getMainApplicationOrThrow(appManifest).$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test.each(["cloud-backup", "device-transfer"])("%s excludes the stored looks", async (section) => {
  const rules = await XML.parseXMLAsync(readResource("xml/data_extraction_rules.xml"));

  const exclusions = ["database", "sharedpref"].map((domain) => ({ $: { domain, path: "." } }));
  expect(rules["data-extraction-rules"]).toMatchObject({
    [section]: [{ exclude: expect.arrayContaining(exclusions) }],
  });
});

test("the minimum SDK is 29", () => {
  const properties = readFileSync(path.join(projectRoot, "android/gradle.properties"), "utf8");

  expect(properties).toMatch(/^android\.minSdkVersion=29$/m);
});

test("the navigation bar has no scrim", () => {
  expect(readResource("values/styles.xml")).toMatch(
    /android:enforceNavigationBarContrast.*>false</,
  );
});

test("the main activity handles the schemes of the router and the dev client", () => {
  const filters = getMainActivityOrThrow(appManifest)["intent-filter"] ?? [];

  const schemes = filters
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $["android:scheme"]);
  expect(schemes).toEqual(["rimlight", "exp+rimlight"]);
});

test("the per-app language setting offers six languages", () => {
  const localeNames = readResource("xml/locales_config.xml").match(/(?<=android:name=")[^"]+/g);

  expect(localeNames).toEqual(["en", "fr", "de", "es", "ja", "zh-Hans"]);
});

test.each(["background", "foreground", "monochrome"])("the icon has a %s layer", (layer) => {
  expect(readResource("mipmap-anydpi-v26/ic_launcher.xml")).toContain(
    `@mipmap/ic_launcher_${layer}`,
  );
});

test("the service is of type specialUse and declares its subtype", () => {
  expect(moduleManifest.manifest.application?.[0].service).toMatchObject([
    {
      $: { "android:foregroundServiceType": "specialUse" },
      property: [{ $: { "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" } }],
    },
  ]);
});

test("the module receives the broadcasts of a boot and an app update", () => {
  const actions = (moduleManifest.manifest.application?.[0].receiver ?? [])
    .flatMap((receiver) => receiver["intent-filter"] ?? [])
    .flatMap((filter) => filter.action ?? []);

  expect(getMergedNames(actions)).toEqual([
    "android.intent.action.BOOT_COMPLETED",
    "android.intent.action.MY_PACKAGE_REPLACED",
  ]);
});

test("each component of the module has a Kotlin source file", () => {
  const sourceRoot = path.join(projectRoot, "modules/edge-overlay/android/src/main/java");

  const missingClasses = getMergedNames(getComponents(moduleManifest)).filter(
    (className) => !existsSync(path.join(sourceRoot, `${className.replaceAll(".", "/")}.kt`)),
  );
  expect(missingClasses).toEqual([]);
});
