import { isIndividual, type SportId } from "@brierly/shared/sports";
import { Tappable, type TappableProps } from "@brierly/ui/tappable";
import { router } from "expo-router";
import type { ReactElement } from "react";

export type PageKind = "team" | "player" | "competition";

/** The kind of page that a side has in this sport. */
export function sidePage(sportId: SportId): PageKind {
  return isIndividual(sportId) ? "player" : "team";
}

type PageLinkProps = Omit<TappableProps, "onPress" | "id"> & { page: PageKind; id: string };

/** Wraps a name, and opens the page of that team, player or competition. */
export function PageLink({ page, id, ...props }: PageLinkProps): ReactElement {
  return (
    <Tappable
      role="link"
      flexShrink={1}
      justifyContent="center"
      onPress={() => router.push(`/${page}/${id}`)}
      {...props}
    />
  );
}
