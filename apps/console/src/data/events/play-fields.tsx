import { sides } from "@brierly/shared/outcomes";
import { endings } from "@brierly/shared/records/match";
import type { EventEntry } from "@brierly/shared/schemas/data-edits";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { sports } from "@brierly/shared/sports";
import { capitalise } from "@brierly/shared/text";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import {
  Input,
  optionalNumber,
  optionalText,
  optionsOf,
  Select,
  type Options,
} from "../../parts/fields";
import { needsWinner, wentPastRegulation } from "./score-entry";

export function ClockFields({ event }: { event: SportEvent }): ReactElement {
  const {
    register,
    formState: { errors },
  } = useFormContext<EventEntry>();
  const { kind, minutes } = sports[event.sportId].periods;
  return (
    <>
      <div className="fields">
        <Input
          type="number"
          min={1}
          label={capitalise(kind)}
          error={errors.clock?.period}
          {...register("clock.period", optionalNumber)}
        />
        {minutes !== null && (
          <Input
            type="number"
            min={0}
            step="any"
            label="Minute"
            error={errors.clock?.minute}
            {...register("clock.minute", optionalNumber)}
          />
        )}
      </div>
      <label className="row">
        <input type="checkbox" {...register("clock.inBreak")} /> In the break after this {kind}
      </label>
    </>
  );
}

export function EndingFields({ event }: { event: SportEvent }): ReactElement {
  const {
    control,
    register,
    formState: { errors },
  } = useFormContext<EventEntry>();
  const ending = useWatch({ control, name: "ending" });
  const winners: Options = [
    ["", "Choose a side"],
    ["home", event.homeName],
    ["away", event.awayName],
  ];
  return (
    <>
      <div className="fields">
        <Select
          label="Ended by"
          options={[["", "Full time"], ...optionsOf(endings)]}
          {...register("ending", optionalText)}
        />
        {needsWinner(ending) && (
          <Select
            required
            label="Winner"
            error={errors.winner}
            options={winners}
            {...register("winner", optionalText)}
          />
        )}
      </div>
      {wentPastRegulation(ending) && (
        <div className="fields">
          {sides.map((side) => (
            <Input
              key={side}
              type="number"
              min={0}
              label={`${capitalise(side)} at full time`}
              error={errors[side]?.regulationScore}
              {...register(`${side}.regulationScore`, optionalNumber)}
            />
          ))}
        </div>
      )}
    </>
  );
}
