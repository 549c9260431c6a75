// Every name is fictional. Each list runs from the usually strongest team to the usually weakest.

export const crownLeagueTeams = [
  "Alderwick",
  "Fennick Rovers",
  "Port Selwyn",
  "Calder Bay",
  "Kestrel Town",
  "Thornmere",
  "Marrow Vale",
  "Wexcombe City",
  "Oakhollow",
  "Harrowgate & Saltmarsh Wanderers",
  "St Aldhelm's",
  "Brackwater",
  "Pellingham Athletic",
  "Yarrowfield",
  "Stonereach",
  "Dunmarle",
];

export const ligaMeridiaTeams = [
  "Real Marisca",
  "Atlético Verano",
  "Solvera",
  "Unión Peñalba",
  "Deportivo Cañaveral",
  "Río Almendro",
  "Sporting Azahar",
  "Estrella del Páramo",
  "Club Social y Deportivo Nuestra Señora del Faro",
  "Montealcón",
  "Ferroviario Olmedal",
  "Bahía Cigüeña",
  "San Telmo de Arán",
  "Juventud Lucerna",
  "Huracán Salinero",
  "Los Álamos",
];

export const coralPremiershipTeams = [
  "Tamarind Bay",
  "Whitlock United",
  "Kōwhai Point",
  "Banksia Heights",
  "Cape Lorikeet",
  "Mount Arden",
  "Nouvelle-Églantine",
  "Wattle Creek",
  "Pelican Sound",
  "Ironbark Rangers",
  "Southern Archipelago University Mariners",
  "Currawong",
  "Glenmorrow",
  "Tūī Valley",
  "Driftwood Beach",
  "Quandong Plains",
];

export const tidewaterLeagueTeams = [
  "Solport Comets",
  "Marlin Harbour",
  "Ironvale Bison",
  "Cedar Falls Herons",
  "Baymont Pilots",
  "Quarry Hill Foxes",
  "New Averly Sparks",
  "Lantern City Owls",
  "Redmarsh Cyclones",
  "Pinecrest Stags",
  "Galloway Tritons",
  "Eastwick Foundry",
];

export const borealIceLeagueTeams = [
  "Frostby",
  "Norhaven",
  "Järnvik",
  "Kuurala",
  "Isfjørd",
  "Vargträsk",
  "Tuulisaari",
  "Björkhamn",
  "Snødal",
  "Revonkoski",
  "Granlunda",
  "Myrskylinna",
];

export const diamondCoastTeams = [
  "Sierra Linda Condors",
  "Goldwater Prospectors",
  "Palomar Surf",
  "Juniper Flats Coyotes",
  "Vista Roja Suns",
  "Madrone Loggers",
  "Otter Cove Skippers",
  "Dry Fork Rattlers",
  "Alameda Springs Quails",
  "Tule Lake Egrets",
  "Mesa Blanca Aviators",
  "Copperton Burros",
];

export const frontierConferenceTeams = [
  "Granite Ridge Sentinels",
  "Fort Halden Outriders",
  "Prairie Rock Thunder",
  "Lakemoor Ironsides",
  "Bluestem Drovers",
  "Carver City Smelters",
  "Red Willow Marshals",
  "Tallgrass Harriers",
];

export const highlandUnionTeams = [
  "Glenarrow",
  "Aberlenny",
  "Old Carrickians",
  "Pontyrhaul",
  "Kilbrannock",
  "Strathmorran",
  "Trevanion Tinners",
  "Ballyderrin",
];

export const hansaLigaTeams = [
  "TSV Möwenbrück",
  "Falkenried",
  "SG Lindenförde-Altmühlhausen",
  "Eichwerder",
  "HC Rabenau",
  "Grünhafen",
  "VfL Dornstedt",
  "Weißenmoor",
];
