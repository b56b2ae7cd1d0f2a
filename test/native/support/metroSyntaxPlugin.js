/** Metro gives `import()` and `require.context()` their meaning in the app. This does for Jest. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const callee = call.get('callee');
      const [source] = call.node.arguments;
      if (callee.isImport()) {
        const asModule = this.addHelper('interopRequireWildcard');
        call.replaceWith(
          template.expression.ast`Promise.resolve().then(() => ${asModule}(require(${source})))`,
        );
      } else if (callee.matchesPattern('require.context') && !/node_modules/.test(this.filename)) {
        call.replaceWith(
          template.expression.ast`require('expo-router/testing-library').getMockContext(
            require('node:path').resolve(__dirname, ${source}),
          )`,
        );
      }
    },
  },
});
