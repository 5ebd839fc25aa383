// React Native throws at these, or drops them, where a browser draws them.
const CHOICES = {
  position: ['absolute', 'relative', 'static'],
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  cursor: ['auto', 'pointer'],
}
const CSS_VALUE = /\d(px|r?em|vh|vw|dvh|ch)\b|\b(calc|var)\(|^(inherit|currentColor|(fit|min|max)-content)$/
const SHADOWS = ['boxShadow', 'filter']
const WEB_PROPS = ['dataSet', 'href', 'hrefAttrs', 'inert', 'onKeyDown', 'onMouseDown']
const WEB_ROLES = ['listbox', 'textbox', 'search', 'paragraph', 'label', 'gridcell']

/** What only a browser understands, among the native views of a rendered tree. */
export function webOnlyIn(node) {
  if (typeof node === 'string') return []
  const known = require('react-native/Libraries/Components/View/ReactNativeStyleAttributes').default
  const { style, role, ...props } = node.props
  const isWebStyle = ([name, value]) =>
    value != null &&
    // React Navigation sets this one on every platform.
    name !== 'visibility' &&
    (!(name in known) ||
      CHOICES[name]?.includes(value) === false ||
      (typeof value === 'string' && !SHADOWS.includes(name) && CSS_VALUE.test(value)))
  return [
    ...Object.entries(require('react-native').StyleSheet.flatten(style) ?? {})
      .filter(isWebStyle)
      .map((entry) => entry.join(': ')),
    ...WEB_PROPS.filter((name) => props[name] !== undefined),
    ...WEB_ROLES.filter((name) => name === role),
    ...(/^[a-z]/.test(node.type) ? [`<${node.type}>`] : []),
    ...node.children.flatMap(webOnlyIn),
  ]
}
