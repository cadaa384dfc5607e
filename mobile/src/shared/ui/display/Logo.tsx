import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "../theme/colorContext";

export function Logo({ size }: { size: number }): ReactElement {
  const { brand, onBrand } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 76 76">
      <Rect width={76} height={76} rx={22} fill={brand} />
      <Circle cx={38} cy={38} r={22} fill="none" stroke={onBrand} strokeOpacity={0.35} strokeWidth={7} />
      <Path d="M38 16a22 22 0 1 1-22 22" fill="none" stroke={onBrand} strokeWidth={7} strokeLinecap="round" />
      <Circle cx={38} cy={38} r={10} fill={onBrand} />
    </Svg>
  );
}
