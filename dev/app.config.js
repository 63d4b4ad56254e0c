// The development project: a development build of the app loads it, and so does a browser.
module.exports = {
  name: "Kervan",
  slug: "kervan",
  scheme: "kervan",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  extra: require("../app.config").extra,
};
