import { Button } from "@brierly/ui/button";
import Send from "lucide-react-native/icons/send";
import type { ComponentProps, ReactElement } from "react";

import { useOnline } from "../../lib/offline/connectivity";
import { OfflineNote } from "../shell/offline-notes";

export function SendButton(button: ComponentProps<typeof Button>): ReactElement {
  const online = useOnline();
  return (
    <>
      <Button icon={Send} disabled={!online} {...button} />
      <OfflineNote />
    </>
  );
}
