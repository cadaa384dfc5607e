import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useColors } from "../theme/colorContext";
import type { ColorToken } from "../theme/themes";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
