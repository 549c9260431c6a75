import { en } from "./en";
import { es } from "./es";

/** Every text in every language, with one i18next namespace for each feature. */
export const resources = { en, es };

export type Translations = typeof en;
