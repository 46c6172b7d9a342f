import { z } from "zod";

import { createOptionalTextSchema, idSchema, timestampSchema } from "@/types/fields";

export const ANCHOR_TEXT_MAX_LENGTH = 1000;
export const ANCHOR_CAPTION_MAX_LENGTH = 140;

/** `<uuid>.<extension>`. A bare name, because the iOS container path changes on update. */
export const imageFileNameSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[a-z0-9]{2,5}$/i);

export const anchorSchema = z
  .object({
    id: idSchema,
    kind: z.enum(["image", "text"]),
    imagePath: imageFileNameSchema.nullable().default(null),
    text: createOptionalTextSchema(ANCHOR_TEXT_MAX_LENGTH),
    caption: createOptionalTextSchema(ANCHOR_CAPTION_MAX_LENGTH),
    createdAt: timestampSchema,
  })
  .refine((anchor) => anchor.kind !== "image" || anchor.imagePath, { path: ["imagePath"] })
  .refine((anchor) => anchor.kind !== "text" || anchor.text, { path: ["text"] });

export type Anchor = z.infer<typeof anchorSchema>;
