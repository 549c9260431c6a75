import { useApiMutation } from "@brierly/api-client/hooks";
import { injuryStatuses } from "@brierly/shared/records/match";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import { injuryEditSchema, type InjuryEntry } from "@brierly/shared/schemas/data-edits";
import type { SportId } from "@brierly/shared/sports";
import { zodResolver } from "@hookform/resolvers/zod";
import { Plus } from "lucide-react";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../../parts/button";
import { Input, optionalText, optionsOf, Select } from "../../parts/fields";
import { NameField } from "../../parts/name-field";
import { insistOnNew, LookalikeFailure } from "../lookalikes";

/** A team, or a player who plays alone. */
export interface InjuredSide {
  id: string;
  sportId: SportId;
  playsAlone: boolean;
}

export function squadOf({
  id,
  sportId,
  playsAlone,
}: InjuredSide): Pick<InjuryEntry, "sportId" | "teamId"> {
  return { sportId, teamId: playsAlone ? undefined : id };
}

export function InjuryForm({ side }: { side: InjuredSide }): ReactElement {
  const { control, register, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(injuryEditSchema),
    defaultValues: {
      ...squadOf(side),
      status: "out",
      player: side.playsAlone ? { id: side.id } : undefined,
    },
  });
  const report = useApiMutation(staffDataRoutes.reportInjury, { onSuccess: () => reset() });
  const reportAsNew = handleSubmit((injury) =>
    report.mutate({ body: { ...injury, player: insistOnNew(injury.player) } }),
  );

  return (
    <form className="stack" onSubmit={handleSubmit((body) => report.mutate({ body }))}>
      <div className="fields">
        {!side.playsAlone && (
          <NameField
            control={control}
            name="player"
            label="Player"
            search={{ ...squadOf(side), kind: "player" }}
          />
        )}
        <Select label="Status" options={optionsOf(injuryStatuses)} {...register("status")} />
        <Input
          label="Reason (optional)"
          error={formState.errors.reason}
          {...register("reason", optionalText)}
        />
        <Button type="submit" variant="tinted" icon={Plus} busy={report.isPending}>
          Add injury
        </Button>
      </div>
      <LookalikeFailure
        error={report.error}
        names={[report.variables?.body.player]}
        onInsist={reportAsNew}
      />
    </form>
  );
}
