import type { AnalysisContent } from "@brierly/shared/schemas/analysis";
import type { Generated } from "kysely";

export interface AnalysisTables {
  analysisRevisions: {
    id: Generated<number>;
    eventId: string;
    generatedAt: Date;
    content: AnalysisContent;
  };
  unlocks: {
    id: Generated<string>;
    memberId: string;
    isoWeek: string;
    eventId: string;
    unlockedAt: Date;
  };
}
