import { BarHeader } from "@brierly/ui/header";
import { IconButton } from "@brierly/ui/icon-button";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../../lib/navigation";

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton plain icon={ChevronLeft} label={t("actions.back")} onPress={goBack} />;
}

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  children?: ReactNode;
}

export function BackHeader(props: BackHeaderProps): ReactElement {
  return <BarHeader leading={<BackButton />} {...props} />;
}
