const game = { game_id: 401, season: 2031, season_type: 2, game_date: new Date("2030-11-02") };

const scheduled = {
  ...game,
  date: "2030-11-03T00:30Z",
  neutral_site: false,
  status_type_name: "STATUS_FINAL",
  status_type_completed: true,
  status_period: 4,
  home_id: 1,
  home_display_name: "Fenport Herons",
  home_score: 101,
  home_linescores: "[{'value': 50.0} {'value': 51.0}]",
  away_id: 2,
  away_display_name: "Oxlode Owls",
  away_score: 99,
  away_linescores: "[{'value': 60.0} {'value': 39.0}]",
};

export const scheduleRows = [
  scheduled,
  {
    ...scheduled,
    game_id: 402,
    status_type_name: "STATUS_POSTPONED",
    status_type_completed: false,
    home_score: 0,
    away_score: 0,
  },
  { ...scheduled, game_id: 403, home_id: 31, away_id: 32 },
  {
    ...scheduled,
    game_id: 404,
    season: 2020,
    season_type: 3,
    status_period: 5,
    game_date: new Date("2020-08-20"),
  },
];

const herons = {
  ...game,
  team_id: 1,
  team_display_name: "Fenport Herons",
  team_score: 101,
  opponent_team_id: 2,
  opponent_team_display_name: "Oxlode Owls",
  opponent_team_score: 99,
};
const owls = {
  ...game,
  team_id: 2,
  team_display_name: "Oxlode Owls",
  team_score: 99,
  opponent_team_id: 1,
  opponent_team_display_name: "Fenport Herons",
  opponent_team_score: 101,
};

export const teamBoxRows = [
  { ...owls, team_home_away: "away", field_goals_made: 37, turnovers: 12, total_turnovers: 13 },
  { ...herons, team_home_away: "home", field_goals_made: 40, turnovers: 15, total_turnovers: 0 },
];

const heron = { ...herons, home_away: "home" };

export const playerBoxRows = [
  {
    ...heron,
    athlete_id: 7,
    athlete_display_name: "Ike Marsh",
    minutes: 34,
    plus_minus: "+6",
    turnovers: 3,
  },
  {
    ...owls,
    home_away: "away",
    athlete_id: 9,
    athlete_display_name: "Lou Tern",
    minutes: 0,
    plus_minus: "0",
    turnovers: 0,
  },
  {
    ...heron,
    athlete_id: 8,
    athlete_display_name: "Obi Sedge",
    minutes: 12,
    plus_minus: "-4",
    turnovers: 2,
  },
  {
    ...heron,
    athlete_id: 6,
    athlete_display_name: "Ned Rush",
    minutes: null,
    plus_minus: "--",
    turnovers: null,
  },
];
