const { pathToFileURL } = require('node:url');

/** A Babel plugin that lets Jest, which runs CommonJS, load helpers that use `import.meta.url`. */
module.exports = ({ types }) => ({
  visitor: {
    MetaProperty(path, { filename }) {
      if (path.node.meta.name !== 'import') return;
      path.replaceWith(types.valueToNode({ url: pathToFileURL(filename).href }));
    },
  },
});
