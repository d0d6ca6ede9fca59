/**
 * A Babel plugin for the browser build. expo-router ships as CommonJS, whose
 * `require("react-native")` would load every component of react-native-web. This turns each
 * `reactNative.View` into a require of that one component, made when it is first used.
 */
module.exports = ({ template, types }) => ({
  visitor: {
    Program(program) {
      for (const { path, referencePaths } of Object.values(program.scope.bindings)) {
        const { callee, arguments: [source] = [] } = path.node.init ?? {};
        if (callee?.name !== "require" || source?.value !== "react-native") continue;
        const uses = referencePaths.map((reference) => reference.parentPath);
        if (!uses.every((use) => use.isMemberExpression({ computed: false }))) continue;
        const files = uses.map((use) => `react-native-web/dist/exports/${use.node.property.name}`);
        uses.forEach((use, index) =>
          use.replaceWith(
            template.expression.ast`require(${types.stringLiteral(files[index])}).default`,
          ),
        );
        path.remove();
      }
    },
  },
});
