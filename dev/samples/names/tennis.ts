import type { Surface } from "@brierly/shared/records/match";

export interface Tournament {
  name: string;
  surface: Surface;
  timezone: string;
}

// Every name is fictional. Players are listed from the usually strongest to the usually weakest.

export const womenPlayers = [
  "Lena Valcourt",
  "Ines Torvald",
  "Mirela Dragoș",
  "Sayuri Kanemoto",
  "Zoë Hartigan",
  "Amara Okwuosa",
  "Katarzyna Wróblewska-Lindqvist",
  "Paloma Irigoyen",
  "Freya Aldous",
  "Noor Haddadi",
  "Eliška Vondrák",
  "Camille Desrosiers",
  "Tamsin Rourke",
  "Yuna Seok",
  "Bianca Ferraro",
  "Sigrún Eldjárn",
  "Anika Raman",
  "Odile Marchetti",
  "Renata Szalai",
  "Marisol Quiroga",
  "Dagny Brekke",
  "Thandi Maseko",
  "Wen Jiayi",
  "Leila Karaca",
];

export const menPlayers = [
  "Anders Rehnquist",
  "Matías Olazábal",
  "Luca Brandolini",
  "Kenta Morishige",
  "Émile Fauchard",
  "Dario Vukelić",
  "Jonah Whitlow",
  "Tiago Albuquerque de Vasconcelos",
  "Nikolai Brezin",
  "Arjun Mehrotra",
  "Felix Obermaier",
  "Sami Rautio",
  "Callan Reddick",
  "Yusuf Demirel",
  "Pieter van Aalst",
  "Oisín Garvey",
  "Bence Halász",
  "Marek Kolbein",
  "Idris Benali",
  "Stelios Marinakis",
  "Joon Baek",
  "Lwazi Dlomo",
  "Raúl Cienfuegos",
  "Tomasz Żurek",
];

export const womenTournaments: Tournament[] = [
  { name: "Larkspur Open", surface: "hard", timezone: "Europe/Athens" },
  { name: "Amber Coast Classic", surface: "hard", timezone: "Europe/Riga" },
  { name: "Saffron Bay Trophy", surface: "hard", timezone: "Asia/Dubai" },
  { name: "Terracotta Cup", surface: "clay", timezone: "Europe/Rome" },
  { name: "Internationaux de Belrivière", surface: "clay", timezone: "Europe/Paris" },
  { name: "Cypress Hill Invitational", surface: "clay", timezone: "Europe/Istanbul" },
  { name: "Elderflower Championships", surface: "grass", timezone: "Europe/Berlin" },
  { name: "Silk Harbour Finals", surface: "hard", timezone: "Asia/Baku" },
];

export const menTournaments: Tournament[] = [
  { name: "Marisca Masters", surface: "clay", timezone: "Europe/Madrid" },
  { name: "Trofeo Valdorata", surface: "clay", timezone: "Europe/Rome" },
  { name: "Linden Lawn Championships", surface: "grass", timezone: "Europe/Berlin" },
  { name: "Pearl Dunes Open", surface: "hard", timezone: "Asia/Qatar" },
  { name: "Northlight Indoors", surface: "hard", timezone: "Europe/Helsinki" },
  { name: "Caravan City Classic", surface: "hard", timezone: "Asia/Tashkent" },
  { name: "Obsidian Cup", surface: "hard", timezone: "Europe/Istanbul" },
  { name: "Olive Grove International", surface: "clay", timezone: "Europe/Athens" },
];
