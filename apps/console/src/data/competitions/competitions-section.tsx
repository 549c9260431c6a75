import { useApiPages, useApiQuery } from "@brierly/api-client/hooks";
import {
  staffCompetitionRoutes,
  type RatedCompetition,
} from "@brierly/shared/routes/staff-competitions";
import { reliabilityBand, type ReliabilityBand } from "@brierly/shared/rules/reliability-bands";
import { sports } from "@brierly/shared/sports";
import { capitalise, counted, joinDetails } from "@brierly/shared/text";
import { keepPreviousData } from "@tanstack/react-query";
import { SearchX, Trophy } from "lucide-react";
import { useState, type ReactElement } from "react";
import { Link } from "wouter";

import { Badge, type Tone } from "../../parts/badge";
import { Card, Titled } from "../../parts/card";
import { SearchBox } from "../../parts/search-box";
import { Empty, Loaded, ShowMore } from "../../parts/states";
import { Deductions } from "./deductions";
import { SettingsForm } from "./settings-form";

const bandTones: Record<ReliabilityBand, Tone> = {
  high: "accent",
  good: "neutral",
  low: "warning",
};

function CompetitionLink({
  competition,
  isChosen,
}: {
  competition: RatedCompetition;
  isChosen: boolean;
}): ReactElement {
  const { id, name, sportId, tour, reliability, forecasts } = competition;
  const band = reliabilityBand(reliability);
  return (
    <Link href={`/competitions/${id}`} className="choice" aria-current={isChosen}>
      <Titled
        title={name}
        detail={joinDetails(sports[sportId].name, tour, counted(forecasts, "forecast"))}
      />
      {forecasts === 0 ? (
        <Badge label="No record yet" />
      ) : (
        <Badge tone={bandTones[band]} label={`${capitalise(band)} reliability · ${reliability}`} />
      )}
    </Link>
  );
}

function CompetitionEditor({ id }: { id: string }): ReactElement {
  const query = useApiQuery(staffCompetitionRoutes.read, { params: { id } });
  return (
    <div className="stack editor">
      <Loaded query={query}>
        {(settings) => (
          <>
            <SettingsForm competition={settings.competition} />
            {settings.competition.kind === "league" && <Deductions settings={settings} />}
          </>
        )}
      </Loaded>
    </div>
  );
}

export function CompetitionsSection({ competitionId }: { competitionId?: string }): ReactElement {
  const [typed, setTyped] = useState("");
  const query = { text: typed.trim() || undefined, limit: 25 };
  const list = useApiPages(
    staffCompetitionRoutes.list,
    { query },
    { placeholderData: keepPreviousData },
  );
  const competitions = list.data?.pages.flatMap((page) => page.competitions) ?? [];
  const links = competitions.map((competition) => (
    <CompetitionLink
      key={competition.id}
      competition={competition}
      isChosen={competition.id === competitionId}
    />
  ));

  return (
    <>
      <Card
        title="Competitions"
        aside={<SearchBox label="Search competitions" value={typed} onChange={setTyped} />}
      >
        <Loaded query={list}>
          {() =>
            links.length > 0 ? (
              <div className="rows">{links}</div>
            ) : (
              <Empty icon={SearchX} title="No competition found">
                One is made when its first file or fixture comes in.
              </Empty>
            )
          }
        </Loaded>
        <ShowMore query={list} />
      </Card>
      {competitionId ? (
        <CompetitionEditor key={competitionId} id={competitionId} />
      ) : (
        <div className="card">
          <Empty icon={Trophy} title="Choose a competition">
            Set its name, time zone, points rule and deductions.
          </Empty>
        </div>
      )}
    </>
  );
}
