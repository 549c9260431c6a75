import { fileChoicesSchema, type FileChoices } from "@brierly/shared/schemas/upload";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../../parts/button";
import { Input, Select, sportOptions, type Options } from "../../parts/fields";
import { Notice } from "../../parts/notice";

const questions: Record<keyof FileChoices, { label: string; why: string; options?: Options }> = {
  competition: {
    label: "Competition",
    why: "This file does not name its competition. For tennis, give the tour: ATP or WTA.",
  },
  sportId: { label: "Sport", why: "This file does not name its sport.", options: sportOptions },
  dateOrder: {
    label: "Order of dates",
    why: "The dates in this file could be day first or month first.",
    options: [
      ["day-first", "Day first: 03/04 is 3 April"],
      ["month-first", "Month first: 03/04 is 4 March"],
    ],
  },
};

interface FileQuestionProps {
  asks: keyof FileChoices;
  onAnswer(choices: FileChoices): void;
}

/** What must be known before a file can be read at all. */
export function FileQuestion({ asks, onAnswer }: FileQuestionProps): ReactElement {
  const { label, why, options } = questions[asks];
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(fileChoicesSchema),
  });
  const field = { label, error: formState.errors[asks], ...register(asks) };
  return (
    <form className="stack" onSubmit={handleSubmit(onAnswer)}>
      <Notice tone="warning">{why}</Notice>
      <div className="fields">
        {options ? <Select options={options} {...field} /> : <Input {...field} />}
        <Button type="submit" variant="solid">
          Continue
        </Button>
      </div>
    </form>
  );
}
