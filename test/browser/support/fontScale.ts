import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Stands in for a phone's text size setting, which react-native-web lacks. Runs in the page. */
export function emulateFontScale(fontScale: number) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
