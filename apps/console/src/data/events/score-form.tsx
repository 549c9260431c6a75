import { useApiMutation } from "@brierly/api-client/hooks";
import { sides } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import { staffDataRoutes, type EditableEvent } from "@brierly/shared/routes/staff-data";
import { eventEditSchema, type EventEntry } from "@brierly/shared/schemas/data-edits";
import { capitalise } from "@brierly/shared/text";
import { zodResolver } from "@hookform/resolvers/zod";
import { Minus, Plus } from "lucide-react";
import type { ReactElement } from "react";
import { FormProvider, useForm, useFormContext, useWatch } from "react-hook-form";

import { api } from "../../lib/api";
import { formatNear } from "../../lib/time";
import { Button, IconButton } from "../../parts/button";
import { Card } from "../../parts/card";
import { Crest } from "../../parts/crest";
import { Input, optionalNumber, optionsOf, Select } from "../../parts/fields";
import { Failure } from "../../parts/notice";
import { EventBadge, EventTitle } from "./event-links";
import { ClockFields, EndingFields } from "./play-fields";
import { toPublished, toScoreEntry } from "./score-entry";

function ScoreStepper({
  name,
  team,
}: {
  name: "scoreHome" | "scoreAway";
  team: string;
}): ReactElement {
  const { register, getValues, setValue } = useFormContext<EventEntry>();
  const step = (by: number): void =>
    setValue(name, Math.max(0, (getValues(name) ?? 0) + by), { shouldDirty: true });
  return (
    <div className="row stepper">
      <Crest name={team} />
      <strong className="grow">{team}</strong>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={`One fewer for ${team}`}
        onClick={() => step(-1)}
      />
      <input
        type="number"
        required
        min={0}
        max={bounds.score}
        aria-label={`Score of ${team}`}
        {...register(name, optionalNumber)}
      />
      <IconButton
        variant="secondary"
        icon={Plus}
        label={`One more for ${team}`}
        onClick={() => step(1)}
      />
    </div>
  );
}

export function ScoreForm({ editable }: { editable: EditableEvent }): ReactElement {
  const { event, lastEdit } = editable;
  const isCorrection = event.status === "finished";
  const form = useForm<EventEntry>({
    resolver: zodResolver(eventEditSchema),
    values: toScoreEntry(editable),
    resetOptions: { keepDirtyValues: true },
  });
  const status = useWatch({ control: form.control, name: "status" });
  const publish = useApiMutation(staffDataRoutes.editEvent, {
    onSuccess: () => form.reset(form.getValues(), { keepDirtyValues: false }),
  });
  const submit = form.handleSubmit((entry) =>
    publish.mutate({ params: { id: event.id }, body: toPublished(entry) }),
  );

  return (
    <Card
      title={isCorrection ? "Correct the result" : "Live score entry"}
      aside={<EventBadge event={event} />}
    >
      <EventTitle event={event} />
      <FormProvider {...form}>
        <form className="stack" onSubmit={submit}>
          <ScoreStepper name="scoreHome" team={event.homeName} />
          <ScoreStepper name="scoreAway" team={event.awayName} />
          <Select
            label="Status"
            options={optionsOf(["live", "finished"])}
            {...form.register("status")}
          />
          {status === "live" ? <ClockFields event={event} /> : <EndingFields event={event} />}
          {editable.play.home.redCards !== undefined && (
            <div className="fields">
              {sides.map((side) => (
                <Input
                  key={side}
                  type="number"
                  min={0}
                  label={`${capitalise(side)} red cards`}
                  error={form.formState.errors[side]?.redCards}
                  {...form.register(`${side}.redCards`, optionalNumber)}
                />
              ))}
            </div>
          )}
          <Failure error={publish.error} />
          <Button type="submit" variant="solid" busy={publish.isPending}>
            {isCorrection ? "Publish correction" : "Publish score"}
          </Button>
        </form>
      </FormProvider>
      {lastEdit && (
        <p role="status" className="caption centred">
          Last published {formatNear(lastEdit.createdAt, api.now())} by {lastEdit.staffName}
        </p>
      )}
    </Card>
  );
}
