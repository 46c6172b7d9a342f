import { z } from "zod";

const launchOptionsSchema = z.object({
  scenario: z.enum(["fresh", "empty", "free", "premium", "large"]).optional(),
  billing: z
    .enum([
      "success",
      "cancel",
      "fail",
      "pending",
      "slow",
      "offline",
      "owned",
      "restorable",
      "refunded",
    ])
    .default("success"),
  biometrics: z.enum(["success", "cancel", "unavailable"]).optional(),
  photos: z.literal("denied").optional(),
  notifications: z.literal("denied").optional(),
  storage: z.enum(["full", "unreadable"]).optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;
export type LaunchOption<Name extends keyof LaunchOptions> = NonNullable<LaunchOptions[Name]>;

export function parseLaunchOptions(launchUrl: string | null): LaunchOptions {
  const params = launchUrl === null ? {} : Object.fromEntries(new URL(launchUrl).searchParams);
  return launchOptionsSchema.parse(params);
}
