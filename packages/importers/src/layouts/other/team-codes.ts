import type { SourceName } from "@brierly/shared/records/source";

type Franchise = [name: string, code: string, ...earlierCodes: string[]];

/** A franchise that moved keeps one id, under today's name. An unknown code stands for itself. */
function teamFinder(franchises: Franchise[]): (code: string) => SourceName {
  const teams = new Map<string, SourceName>();
  for (const [name, ...codes] of franchises) {
    for (const written of codes) teams.set(written, { name, sourceId: codes[0], written });
  }
  return (code) => teams.get(code.toUpperCase()) ?? { name: code, sourceId: code.toUpperCase() };
}

export const nflTeam = teamFinder([
  ["Arizona Cardinals", "ARI"],
  ["Atlanta Falcons", "ATL"],
  ["Baltimore Ravens", "BAL"],
  ["Buffalo Bills", "BUF"],
  ["Carolina Panthers", "CAR"],
  ["Chicago Bears", "CHI"],
  ["Cincinnati Bengals", "CIN"],
  ["Cleveland Browns", "CLE"],
  ["Dallas Cowboys", "DAL"],
  ["Denver Broncos", "DEN"],
  ["Detroit Lions", "DET"],
  ["Green Bay Packers", "GB"],
  ["Houston Texans", "HOU"],
  ["Indianapolis Colts", "IND"],
  ["Jacksonville Jaguars", "JAX"],
  ["Kansas City Chiefs", "KC"],
  ["Los Angeles Rams", "LA", "STL", "LAR"],
  ["Los Angeles Chargers", "LAC", "SD"],
  ["Las Vegas Raiders", "LV", "OAK"],
  ["Miami Dolphins", "MIA"],
  ["Minnesota Vikings", "MIN"],
  ["New England Patriots", "NE"],
  ["New Orleans Saints", "NO"],
  ["New York Giants", "NYG"],
  ["New York Jets", "NYJ"],
  ["Philadelphia Eagles", "PHI"],
  ["Pittsburgh Steelers", "PIT"],
  ["Seattle Seahawks", "SEA"],
  ["San Francisco 49ers", "SF"],
  ["Tampa Bay Buccaneers", "TB"],
  ["Tennessee Titans", "TEN"],
  ["Washington Commanders", "WAS"],
]);

export const retrosheetTeam = teamFinder([
  ["Los Angeles Angels", "ANA", "CAL", "LAA"],
  ["Arizona Diamondbacks", "ARI"],
  ["Athletics", "ATH", "OAK"],
  ["Atlanta Braves", "ATL"],
  ["Baltimore Orioles", "BAL"],
  ["Boston Red Sox", "BOS"],
  ["Chicago White Sox", "CHA"],
  ["Chicago Cubs", "CHN"],
  ["Cincinnati Reds", "CIN"],
  ["Cleveland Guardians", "CLE"],
  ["Colorado Rockies", "COL"],
  ["Detroit Tigers", "DET"],
  ["Houston Astros", "HOU"],
  ["Kansas City Royals", "KCA"],
  ["Los Angeles Dodgers", "LAN"],
  ["Miami Marlins", "MIA", "FLO"],
  ["Milwaukee Brewers", "MIL"],
  ["Minnesota Twins", "MIN"],
  ["New York Yankees", "NYA"],
  ["New York Mets", "NYN"],
  ["Philadelphia Phillies", "PHI"],
  ["Pittsburgh Pirates", "PIT"],
  ["San Diego Padres", "SDN"],
  ["Seattle Mariners", "SEA"],
  ["San Francisco Giants", "SFN"],
  ["St. Louis Cardinals", "SLN"],
  ["Tampa Bay Rays", "TBA"],
  ["Texas Rangers", "TEX"],
  ["Toronto Blue Jays", "TOR"],
  ["Washington Nationals", "WAS", "MON"],
]);
