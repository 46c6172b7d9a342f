import { z } from "zod";

export const settingsSchema = z.object({
  onboarded: z.boolean().default(false),
  /** Local `HH:mm`, or null while the reminder is off. */
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable().default(null),
  isVibrationEnabled: z.boolean().default(true),
  /** The region chosen for crisis lines, or null to follow the device's region. */
  crisisRegionCode: z.string().nullable().default(null),
  isLockEnabled: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
