// The Expo config of the dev entry point, used by development builds and the browser preview.
const { version, extra } = require("../app.config");

module.exports = {
  name: "Kervan",
  slug: "kervan",
  scheme: "kervan",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  version,
  extra,
};
