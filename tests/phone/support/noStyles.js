// Metro compiles the style sheet. The one test that needs it compiles it itself.
module.exports = {};
