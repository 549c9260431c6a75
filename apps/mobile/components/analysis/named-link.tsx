import { Crest } from "@brierly/ui/crest";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";

import { useIsCramped } from "../../lib/use-is-cramped";
import { PageLink, type PageKind } from "../sport/page-link";

interface NamedLinkProps {
  page: PageKind;
  id: string;
  title: string;
  detail?: string;
  /** Whose initials the crest carries. */
  crest: string;
  /** The crest repeats the name, so a cramped row does without it. */
  crestIsOptional?: boolean;
}

/** The start of a list's row: a crest, a name and a line about it, leading to its page. */
export function NamedLink({
  page,
  id,
  title,
  detail,
  crest,
  crestIsOptional,
}: NamedLinkProps): ReactElement {
  const { hasLargeText } = useLayout();
  const hidesCrest = useIsCramped() && crestIsOptional;
  return (
    <PageLink
      page={page}
      id={id}
      flex={1}
      minWidth={hasLargeText ? "100%" : "touch"}
      paddingVertical="sm"
    >
      <Row gap="md">
        {!hidesCrest && <Crest name={crest} size={28} />}
        <Stack flex={1}>
          <Text variant="label">{title}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </Stack>
      </Row>
    </PageLink>
  );
}
