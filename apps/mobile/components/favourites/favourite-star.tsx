import { useFavourites, useSetFavourite } from "@brierly/api-client/favourites";
import { hasErrorCode } from "@brierly/shared/errors";
import { limits } from "@brierly/shared/limits";
import type { Subject } from "@brierly/shared/schemas/subject";
import { IconButton } from "@brierly/ui/icon-button";
import { showToast } from "@brierly/ui/toast";
import { usePathname } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { openSignIn } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";

export function FavouriteStar({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation("search");
  const { signedIn } = useSession();
  const path = usePathname();
  const showError = useShowError();
  const starred = useFavourites().data?.favourites.some(({ id }) => id === subject.id) ?? false;

  const setFavourite = useSetFavourite((error) => {
    if (hasErrorCode(error, "conflict")) {
      showToast(t("favourites.full", { most: limits.favourites }), "error");
    } else showError(error);
  });

  return (
    <IconButton
      plain
      icon={Star}
      filled={starred}
      color={starred ? "accent" : "textMuted"}
      label={t(starred ? "favourites.remove" : "favourites.add", { name: subject.name })}
      onPress={() => (signedIn ? setFavourite({ subject, starred: !starred }) : openSignIn(path))}
    />
  );
}
