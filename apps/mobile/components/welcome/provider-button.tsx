import type { AuthProvider } from "@brierly/shared/schemas/user";
import { Spinner } from "@brierly/ui/spinner";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { G, Path } from "react-native-svg";

function AppleMark(): ReactElement {
  return (
    <Svg aria-hidden width={18} height={20} viewBox="0 0 18 21">
      <Path d="M9.3 5.7c1 0 2.1-.9 3.7-.9 1.5 0 2.9.7 3.8 2-1.4.9-2.3 2.2-2.3 3.9 0 1.9 1.2 3.5 2.8 4.2-.8 2.3-2.6 5.1-4.5 5.1-1.3 0-1.9-.8-3.4-.8S7.1 20 5.9 20C3.4 20 1 15.3 1 11.4c0-4.2 2.5-6.6 5.1-6.6 1.4 0 2.4.9 3.2.9Z" />
      <Path d="M13.1 0c.2 2.4-1.7 4.8-4 4.6C8.8 2.4 10.9.1 13.1 0Z" />
    </Svg>
  );
}

function GoogleMark(): ReactElement {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="-10 -10 20 20">
      <G fill="none" strokeWidth={3.8}>
        <Path stroke="#EA4335" d="M5.3-5.6A7.7 7.7 0 0 0-6.9-3.4" />
        <Path stroke="#FBBC05" d="M-6.9-3.4a7.7 7.7 0 0 0 0 6.8" />
        <Path stroke="#34A853" d="M-6.9 3.4A7.7 7.7 0 0 0 4.9 5.9" />
        <Path stroke="#4285F4" d="M4.9 5.9A7.7 7.7 0 0 0 7.7 0H0" />
      </G>
    </Svg>
  );
}

/** Each company sets its own button's colours, so these are not the theme's. */
const brands = {
  apple: {
    Mark: AppleMark,
    ground: "#FFFFFF",
    edge: "#FFFFFF",
    ink: "#000000",
    spinner: "background",
  },
  google: { Mark: GoogleMark, ground: "#131314", edge: "#8E918F", ink: "#E3E3E3", spinner: "text" },
} as const;

interface ProviderButtonProps {
  provider: AuthProvider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  busy,
  disabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation("welcome");
  const { Mark, ground, edge, ink, spinner } = brands[provider];
  const label = t(`continueWith.${provider}`);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="sm"
      minHeight="button"
      paddingHorizontal="lg"
      borderRadius="control"
      borderWidth={1}
      borderColor={edge}
      backgroundColor={ground}
      onPress={onPress}
    >
      {busy ? <Spinner color={spinner} /> : <Mark />}
      <Text variant="cardTitle" color={ink} textAlign="center">
        {label}
      </Text>
    </Tappable>
  );
}
