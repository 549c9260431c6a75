import type { ExpertPick, ModelFavourite } from "@brierly/shared/schemas/pick";
import { ListRow } from "@brierly/ui/list";
import { Spinner } from "@brierly/ui/spinner";
import { Text } from "@brierly/ui/text";
import type { ReactElement, ReactNode } from "react";

import { useIsCramped } from "../../lib/use-is-cramped";
import { useOpenEvent } from "../events/use-open-event";
import { Reliability } from "../sport/reliability";
import { useFavouriteWords } from "./wording";

interface FavouriteRowProps {
  favourite: ModelFavourite;
  leading: ReactNode;
  trailing: ReactNode;
  chevron?: boolean;
}

/** An event's likeliest outcome, which opens its analysis. */
export function FavouriteRow({ favourite, trailing, ...row }: FavouriteRowProps): ReactElement {
  const { title, detail } = useFavouriteWords(favourite);
  const { openEvent, openingId } = useOpenEvent();
  return (
    <ListRow
      {...row}
      title={title}
      subtitle={detail}
      trailing={openingId === favourite.event.id ? <Spinner /> : trailing}
      onPress={() => openEvent(favourite.event)}
    />
  );
}

export function PickRow({ pick }: { pick: ExpertPick }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <FavouriteRow
      favourite={pick}
      chevron={!isCramped}
      leading={<Reliability small index={pick.reliability} />}
      trailing={<Text variant="heading" flexShrink={0}>{`${pick.percent}%`}</Text>}
    />
  );
}
