import { Asset } from "expo-asset";

import { insertRecordSet } from "@/lib/database/write-records";
import { writeCachedEntitlement } from "@/lib/premium/entitlement";
import { deleteAllData } from "@/lib/settings/delete-all-data";
import { writeSetting } from "@/lib/settings/settings";
import { listImageFileNames } from "@/lib/transfer/export-format";
import type { Anchor } from "@/types/anchors";
import type { Services } from "@/types/services";
import { FAKE_PURCHASE_TOKEN, writeFakeAccount } from "@dev/fakes/billing";
import type { LaunchOption } from "@dev/launch-options";
import { createScenarioRecords } from "@dev/sample-data/create-scenario-records";
import coastImage from "@dev/sample-data/images/coast.jpg";
import hikeImage from "@dev/sample-data/images/hike.jpg";
import rooftopImage from "@dev/sample-data/images/rooftop.jpg";
import { getCyclicItem } from "@dev/sample-data/sampling";

async function copySampleImages({ imageStore }: Services, anchors: Anchor[]): Promise<void> {
  const assets = await Asset.loadAsync([coastImage, hikeImage, rooftopImage]);
  const fileNames = listImageFileNames(anchors);
  for (const [index, fileName] of fileNames.entries()) {
    const asset = getCyclicItem(assets, index);
    await imageStore.copyFile(asset.localUri ?? asset.uri, fileName);
  }
}

/** Replaces all stored data, and the fake purchase, with the contents of `scenario`. */
export async function loadScenario(
  services: Services,
  scenario: LaunchOption<"scenario">,
): Promise<void> {
  const isOwned = scenario === "premium" || scenario === "large";
  const records = createScenarioRecords(services, scenario);

  await deleteAllData(services);
  await writeFakeAccount(services.settingsStorage, { isOwned });
  await writeCachedEntitlement(services, isOwned ? FAKE_PURCHASE_TOKEN : null);
  await writeSetting(services.settingsStorage, "onboarded", scenario !== "fresh");
  await copySampleImages(services, records.anchors ?? []);
  await services.database.runTransaction((transaction) => insertRecordSet(transaction, records));
}
