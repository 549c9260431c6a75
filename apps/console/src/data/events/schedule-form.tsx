import { useApiMutation } from "@brierly/api-client/hooks";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import { isCalledOff } from "@brierly/shared/rules/follows";
import { startSchema, type EventEntry } from "@brierly/shared/schemas/data-edits";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";

import { formatTime, isoDay, ownTimezone } from "../../lib/time";
import { Button } from "../../parts/button";
import { Card } from "../../parts/card";
import { ConfirmButton } from "../../parts/confirm-button";
import { Input, optionalText } from "../../parts/fields";
import { Failure } from "../../parts/notice";

const CALL_OFF_WARNING = "Any score is removed, and members’ follows of it become void.";

function startOf({ timeConfirmed, startsAt, date }: SportEvent): z.input<typeof startSchema> {
  if (!timeConfirmed) return { date, timezone: ownTimezone };
  return { date: isoDay(startsAt), time: formatTime(startsAt), timezone: ownTimezone };
}

export function ScheduleForm({ event }: { event: SportEvent }): ReactElement {
  const {
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({ resolver: zodResolver(startSchema), values: startOf(event) });
  const edit = useApiMutation(staffDataRoutes.editEvent);
  const save = (body: EventEntry): void => edit.mutate({ params: { id: event.id }, body });

  return (
    <Card title="Schedule">
      <form
        className="stack"
        onSubmit={handleSubmit((start) =>
          save(isCalledOff(event.status) ? { ...start, status: "scheduled" } : start),
        )}
      >
        <div className="fields">
          <Input label="Date" type="date" required error={errors.date} {...register("date")} />
          <Input label="Time" type="time" error={errors.time} {...register("time", optionalText)} />
        </div>
        <Button type="submit" busy={edit.isPending}>
          {isCalledOff(event.status) ? "Schedule again" : "Move to this start"}
        </Button>
      </form>
      <Failure error={edit.error} />
      <div className="halves">
        <ConfirmButton
          label="Postpone"
          question="Postpone this event?"
          disabled={event.status === "postponed"}
          onConfirm={() => save({ status: "postponed" })}
        >
          {CALL_OFF_WARNING}
        </ConfirmButton>
        <ConfirmButton
          label="Cancel event"
          question="Cancel this event?"
          disabled={event.status === "cancelled"}
          onConfirm={() => save({ status: "cancelled" })}
        >
          {CALL_OFF_WARNING}
        </ConfirmButton>
      </div>
    </Card>
  );
}
