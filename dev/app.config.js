const { expo } = require('../app.json');

// The icons and plugins matter only to a phone build, which never starts from here.
const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } = expo;

module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, platforms };
