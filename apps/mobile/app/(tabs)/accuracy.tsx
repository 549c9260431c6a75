export { AccuracyScreen as default } from "../../components/accuracy/accuracy-screen";
