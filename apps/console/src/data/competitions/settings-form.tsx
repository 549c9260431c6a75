import { useApiMutation } from "@brierly/api-client/hooks";
import {
  staffCompetitionRoutes,
  type ManagedCompetition,
} from "@brierly/shared/routes/staff-competitions";
import { competitionEditSchema, type CompetitionEdit } from "@brierly/shared/schemas/data-edits";
import { sports } from "@brierly/shared/sports";
import type { TablePoints } from "@brierly/shared/sports/sport";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, type Control } from "react-hook-form";

import { Button } from "../../parts/button";
import { Card } from "../../parts/card";
import { Input, optionalNumber, Select, timezoneOptions } from "../../parts/fields";
import { Failure, Notice } from "../../parts/notice";

const PLAIN_POINTS: TablePoints = { win: 2, draw: 1, loss: 0 };
const results = [
  ["win", "Win"],
  ["draw", "Draw"],
  ["loss", "Loss"],
  ["overtimeLoss", "Overtime loss"],
] as const;

function describeRule(points: TablePoints | null): string {
  return points ? `${points.win} for a win, ${points.draw} for a draw` : "by share of wins";
}

function PointsRule({
  control,
  usual,
}: {
  control: Control<CompetitionEdit>;
  usual: TablePoints | null;
}): ReactElement {
  const { field, formState } = useController({ control, name: "tablePoints" });
  const { value: points, onChange } = field;
  return (
    <>
      <Select
        label="Points rule"
        options={[
          ["usual", `Usual: ${describeRule(usual)}`],
          ["own", "Its own points"],
        ]}
        value={points ? "own" : "usual"}
        onChange={(event) =>
          onChange(event.target.value === "own" ? (usual ?? PLAIN_POINTS) : null)
        }
      />
      {points && (
        <div className="halves">
          {results.map(([result, label]) => (
            <Input
              key={result}
              type="number"
              label={label}
              error={formState.errors.tablePoints?.[result]}
              value={points[result] ?? ""}
              onChange={(event) =>
                onChange({ ...points, [result]: optionalNumber.setValueAs(event.target.value) })
              }
            />
          ))}
        </div>
      )}
    </>
  );
}

export function SettingsForm({ competition }: { competition: ManagedCompetition }): ReactElement {
  const { id, sportId, kind, name, timezone, tablePoints } = competition;
  const save = useApiMutation(staffCompetitionRoutes.edit);
  const {
    control,
    register,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm<CompetitionEdit>({
    resolver: zodResolver(competitionEditSchema),
    values: { name, timezone, tablePoints },
  });

  return (
    <Card title="Settings">
      <form
        className="stack"
        onSubmit={handleSubmit((body) => save.mutate({ params: { id }, body }))}
      >
        <Input label="Name" error={errors.name} {...register("name")} />
        <Select
          label="Time zone"
          options={timezoneOptions(timezone)}
          error={errors.timezone}
          {...register("timezone", { setValueAs: (zone: string) => zone || null })}
        />
        {kind === "league" && <PointsRule control={control} usual={sports[sportId].tablePoints} />}
        <Failure error={save.error} />
        {save.isSuccess && !isDirty && (
          <Notice tone="accent">Saved. Its analyses are being made again.</Notice>
        )}
        <Button type="submit" variant="solid" busy={save.isPending}>
          Save settings
        </Button>
      </form>
    </Card>
  );
}
