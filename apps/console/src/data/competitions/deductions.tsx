import { useApiMutation } from "@brierly/api-client/hooks";
import {
  staffCompetitionRoutes,
  type CompetitionSettings,
} from "@brierly/shared/routes/staff-competitions";
import { deductionSchema, type Deduction } from "@brierly/shared/schemas/data-edits";
import { counted, joinDetails } from "@brierly/shared/text";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../../parts/button";
import { Card, Titled } from "../../parts/card";
import { Input, optionalNumber, Select } from "../../parts/fields";
import { Failure } from "../../parts/notice";

export function Deductions({
  settings: { competition, seasons, teams, deductions },
}: {
  settings: CompetitionSettings;
}): ReactElement {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(deductionSchema) });
  const deduct = useApiMutation(staffCompetitionRoutes.deduct);
  const save = (body: Deduction): void => deduct.mutate({ params: { id: competition.id }, body });
  const teamNames = new Map(teams.map(({ id, name }) => [id, name]));

  if (seasons.length === 0) {
    return (
      <Card title="Deductions">
        <p className="muted">
          A deduction belongs to a season. Import this league with a season column first.
        </p>
      </Card>
    );
  }

  return (
    <Card title="Deductions">
      <ul className="rows">
        {deductions.map(({ season, teamId, points }) => (
          <li key={`${season} ${teamId}`}>
            <Titled
              title={teamNames.get(teamId) ?? teamId}
              detail={joinDetails(season, `loses ${counted(points, "point")}`)}
            />
            <Button disabled={deduct.isPending} onClick={() => save({ season, teamId, points: 0 })}>
              Lift
            </Button>
          </li>
        ))}
      </ul>
      <form className="stack" onSubmit={handleSubmit(save)}>
        <Select label="Team" options={[...teamNames]} {...register("teamId")} />
        <div className="fields">
          <Select
            label="Season"
            options={seasons.map((season) => [season, season])}
            {...register("season")}
          />
          <Input
            label="Points"
            type="number"
            min={1}
            error={formState.errors.points}
            {...register("points", optionalNumber)}
          />
        </div>
        <Failure error={deduct.error} />
        <Button type="submit" busy={deduct.isPending}>
          Deduct points
        </Button>
      </form>
    </Card>
  );
}
