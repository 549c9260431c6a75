import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { WelcomeScreen } from "../components/welcome/welcome-screen";

export default function WelcomeRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <WelcomeScreen next={next} />;
}
