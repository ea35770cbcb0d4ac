const path = require("node:path");
const appConfig = require("../app.config");

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { favicon: path.join(__dirname, "../assets/images/favicon.png") },
};
