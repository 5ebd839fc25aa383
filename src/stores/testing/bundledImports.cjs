// A Babel plugin for Jest. As in a phone's release bundle, `import()` gives a module that is already there.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      )
    },
  },
})
