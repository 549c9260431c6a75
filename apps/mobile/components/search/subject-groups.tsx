import { groupBy } from "@brierly/shared/collections";
import type { Subject } from "@brierly/shared/schemas/subject";
import { Footnote } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup } from "@brierly/ui/list";
import { Stack } from "@brierly/ui/stack";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SubjectRow } from "./subject-row";

const FIRST_ROWS = 5;

interface GroupsProps {
  subjects: readonly Subject[];
  typed: string;
}

export function SubjectGroup({
  label,
  subjects,
  typed,
  folded = false,
}: GroupsProps & { label: string; folded?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [unfoldedFor, unfold] = useState<string>();
  const shown = folded && unfoldedFor !== typed ? subjects.slice(0, FIRST_ROWS) : subjects;
  return (
    <Stack role="group" aria-label={label} gap="md">
      <SectionLabel label={label} aside={String(subjects.length)} />
      <ListGroup>
        {shown.map((subject) => (
          <SubjectRow key={subject.id} subject={subject} typed={typed} />
        ))}
        {shown.length < subjects.length && (
          <Button
            compact
            variant="link"
            label={t("actions.showMore")}
            iconAfter={ChevronDown}
            onPress={() => unfold(typed)}
          />
        )}
      </ListGroup>
    </Stack>
  );
}

/** A group for each kind, led by the kind of the closest match. */
export function SubjectGroups({ subjects, typed }: GroupsProps): ReactElement {
  const { t } = useTranslation("search");
  const groups = groupBy(subjects, ({ kind }) => kind);
  return (
    <>
      {Array.from(groups, ([kind, ofKind]) => (
        <SubjectGroup
          key={kind}
          label={t(`kinds.${kind}`)}
          subjects={ofKind}
          typed={typed}
          folded={groups.size > 1}
        />
      ))}
      <Footnote>{t("favourites.lead")}</Footnote>
    </>
  );
}
