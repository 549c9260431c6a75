import { Row } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOutsideLinks } from "../../lib/outside-links";

const pages = ["terms", "privacy"] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation("profile");
  const { openPage } = useOutsideLinks();
  return (
    <Row flexWrap="wrap" justifyContent="center" columnGap="lg">
      {pages.map((page) => (
        <Tappable
          key={page}
          role="link"
          alignItems="center"
          justifyContent="center"
          onPress={() => openPage(page)}
        >
          <Text variant="captionStrong" color="textSoft" textDecorationLine="underline">
            {t(`legal.${page}`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
