/** Each SVG file becomes an empty host component. */
module.exports = {
  process: () => ({ code: "module.exports = 'SvgFile';" }),
};
