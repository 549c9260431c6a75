import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { Trans } from "react-i18next";

const marks = { term: <Text variant="captionStrong" /> };

/** Small print whose `<term>` stands out. Give it our own wording only, never a name. */
export function TermText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSoft">
      <Trans defaults={text} components={marks} />
    </Text>
  );
}
