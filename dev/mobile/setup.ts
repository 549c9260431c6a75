import "@tamagui/core/reset.css";
import { BackHandler, LogBox, Platform } from "react-native";

// A browser has no back button to listen to, and logs an error each time a dialog asks for one.
if (Platform.OS === "web") {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}

// A deprecation notice from inside the dialogs' library.
LogBox.ignoreLogs([/InteractionManager has been deprecated/]);
