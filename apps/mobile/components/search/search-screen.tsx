import { useFavourites } from "@brierly/api-client/favourites";
import { useSearch } from "@brierly/api-client/search";
import { SHORTEST_SEARCH } from "@brierly/shared/routes/search";
import type { Subject, SubjectKind } from "@brierly/shared/schemas/subject";
import { Footnote } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { Screen } from "@brierly/ui/screen";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "../shell/query-state";
import { SearchBar } from "./search-bar";
import { SubjectGroup, SubjectGroups } from "./subject-groups";

function ofKind(subjects: readonly Subject[], kind: SubjectKind | undefined): Subject[] {
  return subjects.filter((subject) => !kind || subject.kind === kind);
}

function BeforeSearch({ kind }: { kind?: SubjectKind }): ReactElement {
  const { t } = useTranslation("search");
  const favourites = ofKind(useFavourites().data?.favourites ?? [], kind);
  if (favourites.length === 0) {
    return <EmptyState icon={Search} title={t("start.title")} message={t("start.message")} />;
  }
  return (
    <>
      <SubjectGroup label={t("favourites.title")} subjects={favourites} typed="" />
      <Footnote>{t("favourites.lead")}</Footnote>
    </>
  );
}

interface ResultsProps {
  typed: string;
  kind?: SubjectKind;
  onShowAll: () => void;
}

function Results({ typed, kind, onShowAll }: ResultsProps): ReactElement {
  const { t } = useTranslation("search");
  return (
    <QueryState query={useSearch(typed)}>
      {({ results }) => {
        const shown = ofKind(results, kind);
        if (shown.length > 0) return <SubjectGroups subjects={shown} typed={typed} />;
        return (
          <EmptyState
            tone="neutral"
            icon={SearchX}
            title={t(`nothing.${kind ?? "all"}`)}
            message={t("nothing.message", { typed })}
          >
            {results.length > 0 && <Button label={t("nothing.showAll")} onPress={onShowAll} />}
          </EmptyState>
        );
      }}
    </QueryState>
  );
}

export function SearchScreen(): ReactElement {
  const [text, setText] = useState("");
  const [kind, setKind] = useState<SubjectKind>();
  const typed = text.trim();
  return (
    <Screen header={<SearchBar text={text} kind={kind} onType={setText} onChooseKind={setKind} />}>
      {typed.length < SHORTEST_SEARCH ? (
        <BeforeSearch kind={kind} />
      ) : (
        <Results typed={typed} kind={kind} onShowAll={() => setKind(undefined)} />
      )}
    </Screen>
  );
}
