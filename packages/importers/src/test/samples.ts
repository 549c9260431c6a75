import { csvTemplate } from "../templates";
import { lines } from "./read";

const gameLog = (fields: Record<number, string | number>) =>
  Array.from({ length: 161 }, (_, index) => fields[index + 1] ?? "").join(",");

const doubleHeader = { 1: "20300704", 3: "Thu", 4: "FLO", 7: "OAK" };
const incident = (team, minute, incident_type, player_name, score?) => ({
  team,
  minute,
  incident_type,
  player_name,
  home_score: score?.[0],
  away_score: score?.[1],
});

/** A small file in each text layout, by the layout's name. */
export const samples = {
  "DataHub football results": lines(
    "Date,HomeTeam,AwayTeam,FTHG,FTAG,HTHG,HTAG,HS,AS,HST,AST",
    "2030-08-17,Wrenfield,Sporting Añil,2,1,0,1,14,9,6,3",
    "2031-02-01,Sporting Añil,Kölnbach,0,0,,,,,,",
    "2031-05-24,Kölnbach,Wrenfield,,,,,,,,",
  ),
  "Football fixtures": lines("Date,Time,HomeTeam,AwayTeam", "2031-05-24,15:00,Oxlode,Wrenfield"),
  "football-data.co.uk": lines(
    "Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,HxG,AxG,AvgH",
    "SP1,02/09/30,20:00,Sporting Añil,Real Olmo,3,0,2.1,0.4,1.77",
    "E0,03/09/30,,Oxlode,Wrenfield,,,,,#REF!",
  ),
  "football-data.co.uk extra leagues": lines(
    "Country,League,Season,Date,Time,Home,Away,HG,AG,Res",
    "Denmark,Superliga ,2030/2031,02/08/2030,17:00,Søby,Egeholm,1,2,A",
  ),
  "FiveThirtyEight SPI matches": lines(
    "date,league_id,league,team1,team2,spi1,prob1,score1,score2,xg1,xg2,nsxg1,nsxg2",
    "2030-09-17,1818,UEFA Champions League,Wrenfield,Real Olmo,77.77,0.7777,1,0,1.4,0.6,1.1,0.9",
    "2019-05-05,1871,Spanish Segunda Division,Real Olmo,Reus Deportiu,,,1,0,,,,",
    "2031-03-01,9,Fen League,Oxlode,Wrenfield,77.77,0.7777,,,,,,",
  ),
  openfootball: JSON.stringify({
    name: "English Premier League 2030/31",
    matches: [
      { round: "Matchday 1", time: "20:00", score: { ht: [0, 1], ft: [2, 1] } },
      { score: [0, 0] },
      { score: {} },
      { status: "postponed" },
      { round: "Final", score: { ft: [1, 1], et: [2, 2], p: [3, 4] } },
    ].map((match, day) => ({
      date: `2030-08-1${day}`,
      team1: "Oxlode FC",
      team2: "Wrenfield FC",
      ...match,
    })),
  }),
  "International results": lines(
    "date,home_team,away_team,home_score,away_score,tournament,city,country,neutral",
    "2030-06-20,Arland,Borovia,2,1,Isles Cup,Port Ash,Calder,TRUE",
    "2030-09-20,Borovia,Arland,NA,NA,Friendly,Bor,Borovia,FALSE",
  ),
  "International goalscorers": lines(
    "date,home_team,away_team,team,scorer,minute,own_goal,penalty",
    "2030-06-20,Arland,Borovia,Arland,Ada Venn,97,FALSE,TRUE",
    "2030-06-20,Arland,Borovia,Borovia,Ada Venn,12,TRUE,FALSE",
    "2030-06-25,Arland,Calder,Arland,Ivo Lark,30,FALSE,FALSE",
    "2030-06-25,Arland,Calder,Arland,NA,93,FALSE,FALSE",
    "2030-06-20,Arland,Borovia,Arland,Ivo Lark,90+2,FALSE,FALSE",
  ),
  "International shootouts": lines(
    "date,home_team,away_team,winner,first_shooter",
    "2030-06-28,Arland,Dunmark,Dunmark,",
  ),
  "Football timelines": JSON.stringify([
    {
      league: "england_premier-league-2030-2031",
      home: "fc-oxlode",
      away: "wrenfield-town",
      GH: 1,
      GA: 1,
      date: "2030-08-17",
      incident: {
        incidents: [
          incident("home", "9'", "Yellow Card", "Venn A."),
          incident("away", "20'", "Penalty Awarded", "Lark I."),
          incident("away", "45+5'", "Penalty Awarded", "Lark I.", ["0", "1"]),
          incident("home", "50'", "Substitution", undefined),
          incident("home", "61'", "Yellow Card", "Venn A."),
          incident("home", "70'", "Own goal", "Lark I.", ["1", "1"]),
          incident("away", "80'", "Goal", "Lark I.", ["1", "2"]),
        ],
      },
    },
  ]),
  "Tennis Abstract matches": lines(
    "tourney_id,tourney_name,surface,tourney_level,tourney_date,match_num,winner_id,winner_entry,winner_name,winner_age,loser_id,loser_name,score,best_of,round,w_ace,l_ace,winner_rank,loser_rank",
    "2030-7,Port Ash,Clay,A,20300506,1,11,q,Zed Orlo,21.5,12,Abe Quill,7-6(5) 4-6 6-2,3,Q1,9,2,140,88",
    "2030-7,Port Ash,Clay,A,20300506,2,12,,Abe Quill,30,13,Milo Fenn,6-4 2-1 RET,3,F,-1,3,88,",
    "2030-D1,Davis Cup G1: ARL vs BOR,,D,20300913,1,13,,Milo Fenn,25,11,Zed Orlo,W/O,5,RR,,,,",
    "2030-7,Port Ash,Clay,A,20300506,3,13,,Milo Fenn,25,13,Milo Fenn,6-0 6-0,3,R32,,,,",
  ),
  "FiveThirtyEight RAPTOR by player": lines(
    "player_name,player_id,season,mp,raptor_offense,raptor_defense",
    "Ike Marsh,marshik01,2031,2100,1.5,-2.5E-1",
  ),
  "nflverse games": lines(
    "game_id,season,game_type,week,gameday,gametime,away_team,away_score,home_team,home_score,location,overtime,home_qb_id,home_qb_name",
    "2030_01_SD_STL,2030,REG,1,2030-09-08,13:00,SD,20,STL,20,Home,1,00-1,Cal Reed",
    "2030_22_LAC_LA,2030,SB,22,2031-02-09,,LAC,,LA,,Neutral,,,",
  ),
  "Hockey-Reference games": lines(
    "Date,Time,Visitor,G,Home,G,,Att.,LOG,Notes",
    '2030-10-08,7:30 PM,Phoenix Coyotes,2,Fenport Pike,3,SO,"17,000",2:31,',
    "2020-09-03,,Fenport Pike,4,Arizona Coyotes,3,2OT,,,",
    "2031-04-01,,Fenport Pike,,Utah Mammoth,,,,,",
  ),
  "Retrosheet game log": lines(
    gameLog({
      ...doubleHeader,
      2: 1,
      10: 1,
      11: 12,
      12: 51,
      20: "1000000",
      21: "0(10)000020x",
      22: 30,
      23: 4,
      31: 2,
      50: 38,
      54: 3,
      104: "reedc001",
      105: "Cal Reed",
    }),
    gameLog({ ...doubleHeader, 2: 2, 10: 3, 11: 2, 12: 60, 22: -1 }),
  ),
  "Brierly events": csvTemplate("events").text,
  "Brierly player stats": csvTemplate("player-stats").text,
  "Brierly injuries": csvTemplate("injuries").text,
  "Brierly JSON": JSON.stringify({
    events: [
      {
        providerRef: "r1",
        sportId: "rugby",
        competition: "Fen Shield",
        homeName: "Oxlode",
        awayName: "Wrenfield",
        startsAt: "2030-08-17T15:00:00+01:00",
        status: "finished",
        scoreHome: 24,
        scoreAway: 17,
        homeStats: { tries: 3 },
      },
    ],
    injuries: [{ sportId: "tennis", playerName: "Zed Orlo", status: "out" }],
    playerRatings: [
      {
        sportId: "basketball",
        playerName: "Ike Marsh",
        season: 2031,
        minutes: 900,
        offence: 1,
        defence: -1,
      },
    ],
  }),
};
