import { z } from "zod";

import { tierField } from "./fields";

export const statGroupKeys = [
  "seasonStats",
  "advancedStats",
  "surfaceRecords",
  "serveAndReturn",
] as const;

const pagePartKeys = [...statGroupKeys, "matchHistory", "ratingHistory", "seasonOutlook"] as const;

const lockedPartSchema = z.object({ key: z.enum(pagePartKeys), tier: tierField });

export const lockedPartsField = z
  .array(lockedPartSchema)
  .describe("What was left out, each with the tier that opens it.");

export type StatGroupKey = (typeof statGroupKeys)[number];
export type PagePartKey = (typeof pagePartKeys)[number];
export type LockedPart = z.infer<typeof lockedPartSchema>;
