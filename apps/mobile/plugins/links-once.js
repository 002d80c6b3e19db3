const { withMainActivity } = require("expo/config-plugins");

const START = "super.onCreate(null)";
const DROP_OLD_LINK = `// Android restarts an app with the link that first opened it, which would rejoin a group.
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null
    `;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { modResults } = activity;
    if (!modResults.contents.includes(DROP_OLD_LINK))
      modResults.contents = modResults.contents.replace(START, DROP_OLD_LINK + START);
    return activity;
  });
