import type { SportId } from "@brierly/shared/sports";
import type { IconShape } from "@brierly/ui/icon";
import Baseball from "lucide-react-native/icons/baseball";
import Basketball from "lucide-react-native/icons/basketball";
import Football from "lucide-react-native/icons/football";
import FootballHelmet from "lucide-react-native/icons/football-helmet";
import IceHockey from "lucide-react-native/icons/ice-hockey";
import RugbyBall from "lucide-react-native/icons/rugby-ball";
import TennisBall from "lucide-react-native/icons/tennis-ball";
import Trophy from "lucide-react-native/icons/trophy";
import Volleyball from "lucide-react-native/icons/volleyball";

const icons: Partial<Record<SportId, IconShape>> = {
  football: Football,
  basketball: Basketball,
  tennis: TennisBall,
  "ice-hockey": IceHockey,
  "american-football": FootballHelmet,
  baseball: Baseball,
  rugby: RugbyBall,
  handball: Volleyball,
};

export function sportIcon(sportId: SportId): IconShape {
  return icons[sportId] ?? Trophy;
}
