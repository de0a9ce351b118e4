import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactElement;
}

/** Nested text inherits `allowFontScaling` and `maxFontSizeMultiplier` on a phone. */
const InheritedScaleContext = createContext<number | undefined>(undefined);

function scaleText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const inheritedScale = useContext(InheritedScaleContext) ?? fontScale;
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = maxScale ? Math.min(fontScale, maxScale) : inheritedScale;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <InheritedScaleContext value={scale}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedScaleContext>
    );
  };
}

/** react-native-web has no system text size. Applies `fontScale` as iOS and Android do. */
export function emulateFontScale(fontScale: number): void {
  scaleText(Text as unknown as ForwardRefComponent, fontScale);
  scaleText(TextInput as unknown as ForwardRefComponent, fontScale);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
}
