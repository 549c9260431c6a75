import type { ImportChoices, NameDecision, Preview } from "@brierly/shared/schemas/upload";
import { useState, type ReactElement } from "react";

import { Button } from "../../parts/button";
import { Select, timezoneOptions } from "../../parts/fields";
import { UnmatchedName } from "./unmatched-name";

type Answers = Required<Pick<ImportChoices, "decisions" | "timezones">>;

interface OpenQuestionsProps {
  preview: Preview;
  earlier: ImportChoices;
  onAnswer(answers: Answers): void;
}

function keyOf({ sportId, kind, source, name }: NameDecision): string {
  return [sportId, kind, source, name].join(" ");
}

function byKey(decisions: NameDecision[]): Map<string, NameDecision> {
  return new Map(decisions.map((decision) => [keyOf(decision), decision]));
}

/** Gathers the answers about names and time zones, so that the file is checked again only once. */
export function OpenQuestions({
  preview: { names, needTimezone },
  earlier,
  onAnswer,
}: OpenQuestionsProps): ReactElement {
  const [decisions, setDecisions] = useState(() => byKey(earlier.decisions ?? []));
  const [zones, setZones] = useState(
    () => new Map(earlier.timezones?.map(({ competition, timezone }) => [competition, timezone])),
  );

  const unanswered = names.filter((name) => !decisions.has(keyOf(name)));
  const isComplete = unanswered.length === 0 && needTimezone.every((name) => zones.get(name));

  function acceptSuggestions(): void {
    setDecisions(new Map([...decisions, ...byKey(unanswered)]));
  }

  function handOn(): void {
    const timezones = [...zones].map(([competition, timezone]) => ({ competition, timezone }));
    onAnswer({ decisions: [...decisions.values()], timezones });
  }

  return (
    <>
      {needTimezone.map((competition) => (
        <Select
          key={competition}
          label={`Time zone of ${competition}, whose times are local`}
          options={timezoneOptions()}
          value={zones.get(competition) ?? ""}
          onChange={(event) => setZones(new Map(zones).set(competition, event.target.value))}
        />
      ))}
      {names.length > 0 && (
        <section className="stack" aria-label="Unmatched names">
          <header className="row spread wrap">
            <h2>Unmatched names</h2>
            <span className="caption">Your answer is remembered for later imports</span>
          </header>
          <ul className="rows">
            {names.map((question) => (
              <UnmatchedName
                key={keyOf(question)}
                question={question}
                decision={decisions.get(keyOf(question))}
                onDecide={(decision) =>
                  setDecisions(new Map(decisions).set(keyOf(question), decision))
                }
              />
            ))}
          </ul>
        </section>
      )}
      <div className="actions">
        <p className="caption">Answer each question, and the file is checked again.</p>
        {unanswered.length > 1 && (
          <Button onClick={acceptSuggestions}>Accept {unanswered.length} suggestions</Button>
        )}
        <Button variant="solid" disabled={!isComplete} onClick={handOn}>
          Continue
        </Button>
      </div>
    </>
  );
}
