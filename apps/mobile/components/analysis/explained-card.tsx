import { Card } from "@brierly/ui/card";
import { Icon } from "@brierly/ui/icon";
import { Sheet } from "@brierly/ui/sheet";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Heading, Text } from "@brierly/ui/text";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Term } from "./wording";

interface Explanation {
  title: string;
  help: string;
  terms?: readonly Term[];
}

export function HelpButton({ title, help, terms = [] }: Explanation): ReactElement {
  const { t } = useTranslation("analysis");
  // A screen has a dozen of these, so a sheet is not built until it is first asked for.
  const [sheet, setSheet] = useState<"unbuilt" | "open" | "closed">("unbuilt");
  return (
    <Stack>
      <Tappable
        aria-label={t("about", { title })}
        alignItems="center"
        justifyContent="center"
        margin={-14}
        onPress={() => setSheet("open")}
      >
        <Icon icon={Info} size={16} color="textMuted" />
      </Tappable>
      {sheet !== "unbuilt" && (
        <Sheet open={sheet === "open"} title={title} onClose={() => setSheet("closed")}>
          <Text color="textSoft">{help}</Text>
          {terms.map((term) => (
            <Stack key={term.name}>
              <Text variant="label">{term.name}</Text>
              <Text color="textMuted">{term.help}</Text>
            </Stack>
          ))}
        </Sheet>
      )}
    </Stack>
  );
}

interface ExplainedCardProps extends Explanation {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card whose figures are explained one tap away. */
export function ExplainedCard(props: ExplainedCardProps): ReactElement {
  const { caption, footnote, children, ...explanation } = props;
  return (
    <Card role="group" aria-label={explanation.title}>
      <Row gap="sm" alignItems="flex-start">
        <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="sm">
          <Heading>{explanation.title}</Heading>
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </Row>
        <Stack paddingTop={2}>
          <HelpButton {...explanation} />
        </Stack>
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" textAlign="center">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
