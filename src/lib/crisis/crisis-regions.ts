import crisisRegionData from "@/lib/crisis/crisis-lines.json";

export interface CrisisLine {
  /** "crisis" or "abuse". */
  kind: string;
  name: string;
  phoneNumber: string;
  smsNumber?: string;
  smsKeyword?: string;
  audience?: string;
}

export interface CrisisRegion {
  regionCode: string;
  regionName: string;
  emergencyNumber: string;
  ambulanceNumber?: string;
  lines: CrisisLine[];
}

export function listCrisisRegions(): CrisisRegion[] {
  return [...crisisRegionData].sort((left, right) =>
    left.regionName.localeCompare(right.regionName),
  );
}

/** Returns null for an unlisted region. There is no fallback, because a wrong number does harm. */
export function findCrisisRegion(regionCode: string | null): CrisisRegion | null {
  return crisisRegionData.find((region) => region.regionCode === regionCode) ?? null;
}

export function createContactUrl(scheme: "tel" | "sms", displayedNumber: string): string {
  return `${scheme}:${displayedNumber.replace(/\D/g, "")}`;
}
