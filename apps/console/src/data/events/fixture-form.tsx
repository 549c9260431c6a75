import { useApiMutation } from "@brierly/api-client/hooks";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import { newFixtureSchema, type FixtureEntry } from "@brierly/shared/schemas/data-edits";
import { zodResolver } from "@hookform/resolvers/zod";
import { Fragment, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { ownTimezone } from "../../lib/time";
import { Button } from "../../parts/button";
import { Input, optionalText, Select, sportOptions, timezoneOptions } from "../../parts/fields";
import { NameField } from "../../parts/name-field";
import { insistOnNew, LookalikeFailure } from "../lookalikes";

interface FixtureFormProps {
  day: string;
  onAdded(id: string, day: string): void;
}

export function FixtureForm({ day, onAdded }: FixtureFormProps): ReactElement {
  const add = useApiMutation(staffDataRoutes.addFixture, {
    onSuccess: ({ id }, { body }) => onAdded(id, body.date),
  });
  const {
    control,
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(newFixtureSchema),
    defaultValues: { sportId: "football", date: day, timezone: ownTimezone },
  });
  const [sportId, ...names] = useWatch({
    control,
    name: ["sportId", "competition", "home", "away"],
  });

  function addAsNew({ competition, home, away, ...rest }: FixtureEntry): void {
    add.mutate({
      body: {
        ...rest,
        competition: insistOnNew(competition),
        home: insistOnNew(home),
        away: insistOnNew(away),
      },
    });
  }

  return (
    <form className="stack" onSubmit={handleSubmit((body) => add.mutate({ body }))}>
      <div className="fields">
        <Select label="Sport" options={sportOptions} {...register("sportId")} />
        <Input
          label="Season (optional)"
          error={errors.season}
          {...register("season", optionalText)}
        />
      </div>
      <Fragment key={sportId}>
        <NameField
          control={control}
          name="competition"
          label="Competition"
          search={{ sportId, kind: "competition" }}
        />
        <div className="fields">
          <NameField
            control={control}
            name="home"
            label="Home"
            search={{ sportId, kind: "team" }}
          />
          <NameField
            control={control}
            name="away"
            label="Away"
            search={{ sportId, kind: "team" }}
          />
        </div>
      </Fragment>
      <div className="fields">
        <Input label="Date" type="date" required error={errors.date} {...register("date")} />
        <Input
          label="Time (optional)"
          type="time"
          error={errors.time}
          {...register("time", optionalText)}
        />
      </div>
      <Select
        label="Time zone"
        options={timezoneOptions(ownTimezone)}
        error={errors.timezone}
        {...register("timezone")}
      />
      <LookalikeFailure error={add.error} names={names} onInsist={handleSubmit(addAsNew)} />
      <Button type="submit" variant="solid" busy={add.isPending}>
        Add fixture
      </Button>
    </form>
  );
}
