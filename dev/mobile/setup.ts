import "@tamagui/core/reset.css";
import { BackHandler, LogBox, Platform } from "react-native";

// A browser has no back button to listen to, and logs an error each time a dialog asks for one.
if (Platform.OS === "web") {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}

// Deprecation notices from inside the dial's and the dialogs' libraries.
LogBox.ignoreLogs([/createAnimatedPropAdapter/, /InteractionManager has been deprecated/]);
