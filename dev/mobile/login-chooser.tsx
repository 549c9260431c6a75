import { testLoginSubject } from "@brierly/dev/test-logins";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { Sheet } from "@brierly/ui/sheet";
import { Text } from "@brierly/ui/text";
import { useSyncExternalStore, type ReactElement } from "react";

import type { StandInSignIn } from "./stand-ins/sign-in";

const logins = [
  { subject: testLoginSubject("free"), title: "Free", subtitle: "3 analyses a week" },
  {
    subject: testLoginSubject("starter"),
    title: "Starter",
    subtitle: "10 a week, advanced stats, Tracking",
  },
  {
    subject: testLoginSubject("pro"),
    title: "Pro",
    subtitle: "Unlimited, every metric, alerts, Accuracy",
  },
  {
    subject: testLoginSubject("elite"),
    title: "Elite",
    subtitle: "Expert picks and priority support",
  },
];

export function LoginChooser({ signIn }: { signIn: StandInSignIn }): ReactElement {
  const open = useSyncExternalStore(signIn.subscribe, signIn.isAsking);
  return (
    <Sheet open={open} title="Choose a test login" onClose={() => signIn.answer(null)}>
      <Text color="textSoft">In development these stand in for Apple and Google.</Text>
      <ListGroup>
        {logins.map(({ subject, title, subtitle }) => (
          <ListRow
            key={subject}
            title={title}
            label={title}
            subtitle={subtitle}
            onPress={() => signIn.answer(subject)}
          />
        ))}
        <ListRow
          title="New member"
          label="New member"
          subtitle="An account that nobody has used"
          onPress={() => signIn.answer(`new-${Date.now()}`)}
        />
      </ListGroup>
    </Sheet>
  );
}
