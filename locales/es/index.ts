import accuracy from "./accuracy.json" with { type: "json" };
import alerts from "./alerts.json" with { type: "json" };
import analysis from "./analysis.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import competitions from "./competitions.json" with { type: "json" };
import events from "./events.json" with { type: "json" };
import inbox from "./inbox.json" with { type: "json" };
import messages from "./messages.json" with { type: "json" };
import metrics from "./metrics.json" with { type: "json" };
import pages from "./pages.json" with { type: "json" };
import participants from "./participants.json" with { type: "json" };
import paywall from "./paywall.json" with { type: "json" };
import picks from "./picks.json" with { type: "json" };
import profile from "./profile.json" with { type: "json" };
import search from "./search.json" with { type: "json" };
import support from "./support.json" with { type: "json" };
import terms from "./terms.json" with { type: "json" };
import tracking from "./tracking.json" with { type: "json" };
import welcome from "./welcome.json" with { type: "json" };

export const es = {
  common,
  welcome,
  events,
  analysis,
  metrics,
  terms,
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
  participants,
  competitions,
  pages,
};
