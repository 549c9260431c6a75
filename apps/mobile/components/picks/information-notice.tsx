import { Icon } from "@brierly/ui/icon";
import { Row } from "@brierly/ui/stack";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TermText } from "../shell/term-text";

export function InformationNotice(): ReactElement {
  const { t } = useTranslation("picks");
  return (
    <Row gap="md" padding="md" borderRadius="control" backgroundColor="raised">
      <Icon icon={Info} color="textSoft" />
      <TermText text={t("notice")} />
    </Row>
  );
}
