import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ParticipantScreen } from "../../components/participant/participant-screen";

export default function TeamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ParticipantScreen key={id} id={id} />;
}
