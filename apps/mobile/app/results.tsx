export { ResultsScreen as default } from "../components/events/results-screen";
