// The development project: a development build of the app loads it, and so does a browser.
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
