import type { InPlayAnchor } from "@brierly/models/in-play/in-play";
import { SHOWN_MODEL } from "@brierly/models/registry";
import { explainFixture, forecastFixture } from "@brierly/models/replay";
import { sides, type Side } from "@brierly/shared/outcomes";
import { labelProbabilities } from "@brierly/shared/rules/percentages";
import type { AnalysisContent, SideForm } from "@brierly/shared/schemas/analysis";
import { sports } from "@brierly/shared/sports";

import { appearancesOf, bySide, describeRecord, formOf } from "./appearances";
import { advancedStats } from "./blocks/advanced-stats";
import { buildBlocks, type Builders } from "./blocks/build";
import { efficiency } from "./blocks/efficiency";
import { elo } from "./blocks/elo";
import { dixonColes, likelyScores } from "./blocks/goal-model";
import { matchHistory } from "./blocks/match-history";
import { modelAgreement } from "./blocks/model-agreement";
import { playerForm } from "./blocks/player-form";
import { estimatedRaptor, raptor } from "./blocks/raptor";
import { seasonStats, tableRowOf } from "./blocks/season-stats";
import { serveAndReturn } from "./blocks/serve-and-return";
import { surfaceRatings, surfaceRecords } from "./blocks/surfaces";
import { xg } from "./blocks/xg";
import type { Evidence, Study } from "./evidence";
import { listInjuries } from "./injuries";
import { listPastMatches } from "./past-matches";
import { eventReliability, trackRecordOf } from "./reliability";
import { chooseSample, inRegularSeason } from "./sample";

export interface PreMatchAnalysis {
  content: AnalysisContent;
  anchor: InPlayAnchor;
}

const basicStats: Builders<Study> = { seasonStats, playerForm };

const metrics: Builders<Study> = {
  advancedStats,
  efficiency,
  surfaceRecords,
  serveAndReturn,
  xg,
  elo,
  surfaceRatings,
  raptor,
  estimatedRaptor,
  dixonColes,
  likelyScores,
  modelAgreement,
  matchHistory,
};

function studyOf(evidence: Evidence): Study {
  const { fixture, state, latestMatches } = evidence;
  const recent = bySide((side) => appearancesOf(fixture[side].id, latestMatches[side]));
  const forecasts = forecastFixture(state, fixture);
  return { ...evidence, forecasts, recent, sample: chooseSample(evidence, recent) };
}

function sideForm(study: Study, side: Side): SideForm {
  const { fixture, recent } = study;
  const ranksByWins = sports[fixture.sportId].tablePoints === null;
  return {
    teamSide: side,
    results: formOf(recent[side]),
    tablePosition: tableRowOf(study, side)?.position,
    record: ranksByWins ? describeRecord(inRegularSeason(study, side)) : undefined,
    worldRank: fixture[side].rank,
  };
}

export function analyse(evidence: Evidence): PreMatchAnalysis {
  const study = studyOf(evidence);
  const { fixture, recent } = study;
  const { probabilities, anchor } = study.forecasts[SHOWN_MODEL];
  const fewestMatches = Math.min(recent.home.length, recent.away.length);

  const content: AnalysisContent = {
    model: SHOWN_MODEL,
    probabilities: labelProbabilities(fixture.sportId, probabilities),
    reliability: eventReliability(study.competitionIndex, fewestMatches),
    trackRecord: trackRecordOf(study.record, probabilities),
    why: explainFixture(study.state, fixture),
    form: sides.map((side) => sideForm(study, side)),
    basicStats: buildBlocks(fixture.sportId, basicStats, study),
    metrics: buildBlocks(fixture.sportId, metrics, study),
    injuries: listInjuries(study),
    h2h: listPastMatches(study.meetings, study.names),
  };
  return { content, anchor };
}
