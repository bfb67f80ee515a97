import type { ExpoConfig } from "expo/config";
import blockedPermissions from "./plugins/blocked-permissions.json";
import widget from "./src/widgets/identity.json";

/** Only a development build may use the network, to reach Metro. */
const isDevelopment = process.env.APP_VARIANT === "development";
// Its own id, so that it installs beside the release and never opens a real journal.
const APP_ID = `${process.env.APP_ID ?? "app.devotionaljournal"}${isDevelopment ? ".dev" : ""}`;

const NIGHT = widget.palette.dark.page;
const FACE_ID = "Face ID unlocks your journal when you have chosen to lock it.";
const WIDGET_TITLE = "Today’s passage";
const WIDGET_DESCRIPTION = "The day’s passage, the Badí‘ date and your streak.";

const config: ExpoConfig = {
  name: isDevelopment ? "Devotional Dev" : "Devotional Journal",
  slug: "devotional-journal",
  scheme: "devotional",
  version: "1.1.1",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  web: {
    bundler: "metro",
    output: "single",
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NIGHT,
      foregroundImage: "./assets/images/mark.png",
      monochromeImage: "./assets/images/mark.png",
    },
    // Without it, Android 12 and later give the compass five samples a second.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: isDevelopment
      ? blockedPermissions
      : [...blockedPermissions, "android.permission.INTERNET"],
  },
  plugins: [
    "./plugins/without-push",
    ...(isDevelopment ? [] : ["./plugins/without-local-network"]),
    "./plugins/without-cloud-backup",
    "./plugins/without-sdk-download",
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    // An app built with Xcode 27 does not launch on iOS 27 without a scene.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // Dark in both schemes: someone who chose Dark on a light phone sees no flash.
    [
      "expo-splash-screen",
      {
        backgroundColor: NIGHT,
        image: "./assets/images/mark.png",
        imageWidth: 200,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location gives the times of sunrise and sunset and the direction of the Qiblih. This app never sends it anywhere.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but the App Store rejects a build that lacks it.
        motionUsagePermission:
          "Motion sensors steady the Qiblih compass while it is open.",
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID }],
    [
      "expo-secure-store",
      { faceIDPermission: FACE_ID, configureAndroidBackup: false },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification.png",
        color: widget.palette.light.dawn,
      },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: widget.name,
            displayName: WIDGET_TITLE,
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: [
                "systemSmall",
                "systemMedium",
                "systemLarge",
                "accessoryRectangular",
                "accessoryInline",
              ],
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        fonts: [
          require.resolve(
            "@expo-google-fonts/gentium-book-plus/400Regular/GentiumBookPlus_400Regular.ttf"
          ),
        ],
        widgets: [
          {
            name: widget.name,
            label: WIDGET_TITLE,
            description: WIDGET_DESCRIPTION,
            minWidth: "110dp",
            minHeight: "110dp",
            // Android refuses pictures, light and dark together, of over one and a half screens.
            maxResizeHeight: "420dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            // Android's shortest period; it is how the widget turns over at night.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
