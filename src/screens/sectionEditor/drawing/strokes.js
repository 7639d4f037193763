/** Returns the SVG stroke props of each path of a drawing, which its legend repeats. */
export const getStrokes = colors => ({
  mesh: {stroke: colors.inputBorder, strokeWidth: 0.5, strokeDasharray: '1 2'},
  rebar: {stroke: colors.inputBorder, strokeWidth: 0.7},
  thickenedEdge: {stroke: colors.text, strokeWidth: 1, strokeDasharray: '2 3'},
  joints: {stroke: colors.joint, strokeWidth: 1.5, strokeDasharray: '5 3'},
  dimensions: {stroke: colors.textSecondary, strokeWidth: 1},
  outline: {stroke: colors.text, strokeWidth: 1.75, strokeLinejoin: 'round'},
});
