const { expo } = require('../app.json');

// This project only serves JavaScript. Native builds, and so the plugins, use the root app.json.
module.exports = {
    name: expo.name,
    slug: expo.slug,
    scheme: expo.scheme,
    userInterfaceStyle: expo.userInterfaceStyle,
    platforms: [...expo.platforms, 'web'],
    web: { output: 'single', favicon: `../${expo.icon}` },
};
