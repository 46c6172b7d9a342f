import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  android: { manifest: { manifest: Record<"application" | "uses-permission", ManifestElement[]> } };
  ios: Record<"entitlements" | "infoPlist", Record<string, unknown>>;
}

function runJsonCommand(...commandArguments: string[]): unknown {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(
    execFileSync("npx", [...commandArguments, "--json"], { encoding: "utf8", env }),
  );
}

describe("the introspected configuration", () => {
  let config: NativeConfig;

  function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return config.android.manifest.manifest["uses-permission"]
      .filter((element) => (element.$["tools:node"] === "remove") === isBlocked)
      .map((element) => String(element.$["android:name"]).replace("android.permission.", ""))
      .sort();
  }

  beforeAll(() => {
    config = (
      runJsonCommand("expo", "config", "--type", "introspect") as {
        _internal: { modResults: NativeConfig };
      }
    )._internal.modResults;
  });

  it("turns Android backup off and references the extraction rules", () => {
    expect(config.android.manifest.manifest.application[0]?.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it.each([
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ])("blocks the Android permission %s", (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it("requests only the Android permissions that features use", () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  it.each([
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ])("has the app's own %s", (key) => {
    expect(config.ios.infoPlist[key]).toMatch(/^Evenfall /);
  });

  it("declares no microphone use on iOS", () => {
    expect(config.ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  });

  it("has no push entitlement", () => {
    expect(config.ios.entitlements).not.toHaveProperty("aps-environment");
  });
});

it.each(["cloud-backup", "device-transfer"])(
  "excludes every storage domain from Android %s",
  (tagName) => {
    const section = readFileSync("plugins/data_extraction_rules.xml", "utf8").split(tagName)[1];
    expect(section?.match(/(?<=<exclude domain=")\w+/g)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  },
);

it.each([
  ["apple", "StoreBillingModule"],
  ["apple", "BackupExclusionSubscriber"],
  ["android", "app.evenfall.storebilling.StoreBillingModule"],
])("autolinks for %s the class %s", (platform, className) => {
  expect(
    JSON.stringify(runJsonCommand("expo-modules-autolinking", "resolve", "--platform", platform)),
  ).toContain(`"${className}"`);
});
