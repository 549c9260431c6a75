export { PicksScreen as default } from "../../components/picks/picks-screen";
