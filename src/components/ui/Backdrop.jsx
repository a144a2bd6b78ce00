// The ground behind every screen, with a blue glow top left and a green one bottom right.
import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/theme';

function Glow({ colour, corner }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx={corner} cy={corner} fx={corner} fy={corner} r="60%">
          <Stop offset="0" stopColor={colour} stopOpacity={useTheme().glow.opacity} />
          <Stop offset="1" stopColor={colour} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

export default memo(function Backdrop() {
  const { ground, glow } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width="100%" height="100%" fill={ground} />
      <Glow colour={glow.blue} corner="0%" />
      <Glow colour={glow.green} corner="100%" />
    </Svg>
  );
});
