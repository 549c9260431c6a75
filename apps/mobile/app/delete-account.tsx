export { DeleteAccountScreen as default } from "../components/profile/delete-account-screen";
