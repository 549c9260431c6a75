import accuracy from "./accuracy.json";
import alerts from "./alerts.json";
import analysis from "./analysis.json";
import common from "./common.json";
import events from "./events.json";
import inbox from "./inbox.json";
import messages from "./messages.json";
import metrics from "./metrics.json";
import pages from "./pages.json";
import paywall from "./paywall.json";
import picks from "./picks.json";
import profile from "./profile.json";
import search from "./search.json";
import support from "./support.json";
import tracking from "./tracking.json";
import welcome from "./welcome.json";

export const en = {
  common,
  welcome,
  events,
  analysis,
  metrics,
  paywall,
  profile,
  tracking,
  alerts,
  inbox,
  messages,
  accuracy,
  picks,
  support,
  search,
  pages,
};
