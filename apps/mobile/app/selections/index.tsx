export { PastSelectionsScreen as default } from "../../components/picks/past-selections-screen";
