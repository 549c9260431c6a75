/* The variables come from @brierly/shared/design/tokens, and are set in main.tsx. */
@import "@fontsource/montserrat/500.css";
@import "@fontsource/montserrat/600.css";
@import "@fontsource/montserrat/700.css";
@import "./base.css";
@import "./controls.css";
@import "./parts.css";
@import "./shell.css";
@import "./tickets.css";
@import "./data.css";
